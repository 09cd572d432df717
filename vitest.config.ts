// Vitest reports failures with Map.groupBy, which Node 20 lacks.
import "core-js/actual/map/group-by.js";
import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

const mobileDirectory = fileURLToPath(new URL("packages/mobile", import.meta.url));
const BUILD_TESTS = "packages/mobile/test/builds/**/*.test.ts";

export default defineConfig({
  resolve: {
    alias: { "@/assets": `${mobileDirectory}/assets`, "@": `${mobileDirectory}/src` },
  },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          setupFiles: ["packages/mobile/test/support/loadEnglishCatalogue.ts"],
          include: ["packages/**/*.test.ts"],
          exclude: ["**/node_modules/**", BUILD_TESTS],
        },
      },
      { extends: true, test: { name: "builds", include: [BUILD_TESTS] } },
    ],
  },
});
