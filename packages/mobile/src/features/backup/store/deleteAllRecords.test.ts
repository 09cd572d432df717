import { expect, test } from "vitest";

import { getActiveMeditations } from "@/store/activeMeditations";
import { BOOKMARKS_DOCUMENT } from "@/store/bookmarks";

import { buildSession } from "../../../../test/fakes/buildSession";
import { createSampleDevice } from "../../../../test/fixtures/createSampleDevice";
import { SAMPLE_RECORDS } from "../../../../test/fixtures/sampleRecords";
import { EMPTY_RECORDS } from "../lib/records";

test("a reset leaves only the settings, without drafts or corrupt values", async () => {
  const { controller, runtime, storage } = createSampleDevice();
  await runtime.recorder.saveDraft(buildSession());
  await storage.setItem("log/v1/2025-03/0", "[[");
  await storage.setItem("bookmarks/v1/0", "[{");
  await controller.resetRecords();
  expect([...storage.entries.keys()].sort()).toEqual(["reminders/v1/0", "settings/v1/0"]);
});

test("retrying writes that failed before a reset restores no record", async () => {
  const { controller, runtime, storage, readRecords } = createSampleDevice();
  storage.interceptors.beforeWrite = () => Promise.reject(new Error("disk I/O error"));
  await runtime.recorder.commitSession(buildSession());
  await runtime.getDocument(BOOKMARKS_DOCUMENT).update(() => SAMPLE_RECORDS.bookmarks);
  storage.interceptors.beforeWrite = () => undefined;
  await controller.resetRecords();
  await runtime.storageHealth.retryFailures();
  expect(await readRecords()).toEqual(EMPTY_RECORDS);
});

test("a reset is rejected during a sit", async () => {
  const device = createSampleDevice();
  getActiveMeditations(device.runtime).setState({ isSitActive: true });
  await device.controller.resetRecords();
  expect(device.getState().error?.kind).toBe("meditating");
  expect(await device.readRecords()).toEqual(SAMPLE_RECORDS);
});
