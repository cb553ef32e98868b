import { generateSW } from "workbox-build";

const [, , site = "dist"] = process.argv;

// A new build waits until every page of the old one has closed, so their files never mix.
const { count, size, warnings } = await generateSW({
  globDirectory: site,
  swDest: `${site}/sw.js`,
  globPatterns: ["**/*"],
  // The default leaves out assets/node_modules, where the icon font and Skia are.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  ignoreURLParametersMatching: [/./],
  inlineWorkboxRuntime: true,
  cleanupOutdatedCaches: true,
  clientsClaim: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
console.log(
  `The service worker keeps ${count} files, ${(size / 1e6).toFixed(1)} MB.`
);
