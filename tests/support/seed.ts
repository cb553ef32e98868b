import * as fc from "fast-check";

// The same runs every time; SEED=123 tries others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 2027), numRuns: 300 });
