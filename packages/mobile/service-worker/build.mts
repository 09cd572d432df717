import { build } from "esbuild";
import { injectManifest } from "workbox-build";

const OUTPUT_FILE = "dist/serviceWorker.js";

await build({
  entryPoints: ["service-worker/serviceWorker.ts"],
  outfile: OUTPUT_FILE,
  bundle: true,
  minify: true,
});

const { count, size, warnings } = await injectManifest({
  swSrc: OUTPUT_FILE,
  swDest: OUTPUT_FILE,
  globDirectory: "dist",
  globPatterns: ["**/*"],
  // This replaces the default, which ignores node_modules, the path of the exported fonts.
  globIgnores: ["metadata.json"],
  maximumFileSizeToCacheInBytes: 8_000_000,
});
if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(" ")}`);
console.log(`The service worker precaches ${count} files (${(size / 1e6).toFixed(1)} MB).`);
