import { readdirSync, readFileSync } from "node:fs";

import { describe, expect, test } from "vitest";

const HERMES_MAGIC = "c61fbc03c103191f";

// Export names survive minification, because Metro does not rename across modules.
const STAND_IN_EXPORTS = [
  "createSimulatedBilling",
  "SimulatedStoreDialog",
  "createScriptedPresenceClient",
];

function readBundles(outputDirectory, platform) {
  const directory = new URL(
    `../../${outputDirectory}/_expo/static/js/${platform}/`,
    import.meta.url,
  );
  return Buffer.concat(
    readdirSync(directory).map((file) => readFileSync(new URL(file, directory))),
  );
}

test.each(STAND_IN_EXPORTS)("the dev bundle contains %s", (name) => {
  expect(readBundles("dev/dist", "web").includes(name)).toBe(true);
});

describe.each([
  ["web", "dist"],
  ["ios", "dist-native"],
  ["android", "dist-native"],
])("the production %s bundle", (platform, outputDirectory) => {
  test("contains the real services", () => {
    expect(readBundles(outputDirectory, platform).includes("createDeviceServices")).toBe(true);
  });

  test.each([...STAND_IN_EXPORTS, "createFake"])("does not contain %s", (name) => {
    expect(readBundles(outputDirectory, platform).includes(name)).toBe(false);
  });
});

test.each(["ios", "android"])("the %s bundle is Hermes bytecode", (platform) => {
  expect(readBundles("dist-native", platform).toString("hex", 0, 8)).toBe(HERMES_MAGIC);
});
