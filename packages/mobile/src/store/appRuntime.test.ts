import { expect, it } from "vitest";

import { buildSession } from "../../test/fakes/buildSession";
import { createFakeStorage } from "../../test/fakes/fakeStorage";
import { createTestRuntime } from "../../test/fakes/testRuntime";

async function openTwoTabs() {
  const storage = createFakeStorage();
  const tab = createTestRuntime({ storage });
  await Promise.all([tab.settings.synchronize(), tab.practiceLog.loadTotals()]);
  return { tab, otherTab: createTestRuntime({ storage }) };
}

it("reads the settings once at start-up", async () => {
  const storage = createFakeStorage();
  const readKeys: string[] = [];
  storage.interceptors.beforeRead = (key) => readKeys.push(key);
  await createTestRuntime({ storage }).settings.load();

  expect(readKeys).toEqual(["settings/v1/0"]);
});

it("reloads a setting that another tab has changed", async () => {
  const { tab, otherTab } = await openTwoTabs();
  await otherTab.settings.update((settings) => ({ ...settings, traditionId: "tibet" }));
  await tab.reloadRecords();

  expect(tab.settings.getValue().traditionId).toBe("tibet");
});

it("reloads the totals of a session that another tab has logged", async () => {
  const { tab, otherTab } = await openTwoTabs();
  const session = buildSession();
  await otherTab.recorder.commitSession(session);
  await tab.reloadRecords();

  expect(tab.practiceLog.store.getState().totalsByDate).toHaveProperty(session.localDate);
});

it("drops the totals after another tab has deleted all sessions", async () => {
  const { tab, otherTab } = await openTwoTabs();
  await tab.recorder.commitSession(buildSession());
  await otherTab.practiceLog.deleteAllSessions();
  await tab.reloadRecords();

  expect(tab.practiceLog.store.getState().totalsByDate).toEqual({});
});
