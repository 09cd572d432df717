import { expect, test, vi } from "vitest";

import { createFakeTextFiles } from "../../../../test/fakes/fakeTextFiles";
import { createTestRuntime } from "../../../../test/fakes/testRuntime";
import { getSearchIndexLoader } from "./searchIndex";

test("a second search reuses the index", async () => {
  const loadIndex = getSearchIndexLoader(createTestRuntime({ textFiles: createFakeTextFiles() }));
  expect(await loadIndex("en")).toBe(await loadIndex("en"));
});

test("a failed load is not cached", async () => {
  const textFiles = createFakeTextFiles();
  vi.spyOn(textFiles, "loadJson").mockRejectedValueOnce(new Error("offline"));
  const loadIndex = getSearchIndexLoader(createTestRuntime({ textFiles }));
  await expect(loadIndex("en")).rejects.toThrow("offline");
  expect(await loadIndex("en")).not.toHaveLength(0);
});
