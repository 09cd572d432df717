import { expect, test } from "vitest";

import { buildSession } from "../../test/fakes/buildSession";
import { createFakeStorage } from "../../test/fakes/fakeStorage";
import { createTestRuntime } from "../../test/fakes/testRuntime";
import { getActiveMeditations } from "./activeMeditations";
import { blockReload, canReloadApp } from "./canReloadApp";

test.each(["isSitActive", "isGuidedActive"])("%s prevents a reload", (flag) => {
  const runtime = createTestRuntime();
  getActiveMeditations(runtime).setState({ [flag]: true });
  expect(canReloadApp(runtime)).toBe(false);
});

test("a reload stays blocked until the last of two forms unblocks it", () => {
  const runtime = createTestRuntime();
  const unblockFirstForm = blockReload(runtime);
  const unblockSecondForm = blockReload(runtime);

  unblockFirstForm();
  expect(canReloadApp(runtime)).toBe(false);
  unblockSecondForm();
  expect(canReloadApp(runtime)).toBe(true);
});

test("an unsaved count prevents a reload", async () => {
  const storage = createFakeStorage();
  storage.interceptors.beforeWrite = () => Promise.reject(new Error("SQLITE_FULL"));
  const runtime = createTestRuntime({ storage });
  await runtime.recorder.saveDraft(buildSession());
  expect(canReloadApp(runtime)).toBe(false);
});

test("a corrupt stored value does not prevent a reload", async () => {
  const storage = createFakeStorage(new Map([["settings/v1/0", "{"]]));
  const runtime = createTestRuntime({ storage });
  await runtime.settings.synchronize();
  expect(canReloadApp(runtime)).toBe(true);
});
