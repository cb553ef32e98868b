import * as fc from "fast-check";

// The same runs every time; SEED=123 tries others. Shrinking a failed life takes minutes, so it needs SHRINK=1.
fc.configureGlobal({
  seed: Number(process.env.SEED ?? 2027),
  numRuns: 300,
  endOnFailure: !process.env.SHRINK,
});
