import { expect, test, vi } from "vitest";

import { memoizeAsync } from "./memoizeAsync";

test("loads each key once for concurrent callers", async () => {
  const load = vi.fn(async (key: string) => key);
  const loadCached = memoizeAsync(load);

  await Promise.all([loadCached("a"), loadCached("a"), loadCached("b")]);

  expect(load.mock.calls).toEqual([["a"], ["b"]]);
});

test("loads a key again after a rejection", async () => {
  const load = vi.fn(async (key: string) => key).mockRejectedValueOnce(new Error("offline"));
  const loadCached = memoizeAsync(load);
  await expect(loadCached("a")).rejects.toThrow("offline");

  expect(await loadCached("a")).toBe("a");
});
