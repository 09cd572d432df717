import { readdirSync, readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { PRESENCE_URL } from "../support/origins";

function listBundlesWithPresenceUrl(outputDirectory: string): string[] {
  const bundleDirectory = new URL(`../../${outputDirectory}/_expo/static/js/web/`, import.meta.url);
  return readdirSync(bundleDirectory).filter((name) =>
    readFileSync(new URL(name, bundleDirectory), "utf8").includes(PRESENCE_URL),
  );
}

test("the dev entry's export has the test server's URL", () => {
  expect(listBundlesWithPresenceUrl("dev/dist")).toHaveLength(1);
});

test("the production export does not inherit that URL from Metro's cache", () => {
  expect(listBundlesWithPresenceUrl("dist")).toEqual([]);
});
