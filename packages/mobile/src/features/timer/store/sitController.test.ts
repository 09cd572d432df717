import { expect, it, vi } from "vitest";

import { getActiveMeditations } from "@/store/activeMeditations";

import { buildConfig } from "../../../../test/fakes/buildSit";
import { createFakePhone } from "../../../../test/fakes/fakePhone";
import { launchTimer, listBellTimesSec, startSit } from "../../../../test/fakes/sitFixtures";

it("logs a shortened sit without its settling time and pauses", async () => {
  const phone = createFakePhone();
  const { controller } = await startSit(phone, { settleSec: 30, durationMin: 30 });
  await phone.advanceTime(30 + 600);
  controller.pauseSit();
  await phone.advanceTime(200);
  controller.resumeSit();
  await phone.advanceTime(780);
  await controller.endSit();

  expect(await phone.readSessions()).toMatchObject([{ type: "meditation", durationSec: 1380 }]);
});

it.each([
  { durationSec: 59, outcome: "tooShort", sessionCount: 0 },
  { durationSec: 60, outcome: "logged", sessionCount: 1 },
])(
  "reports $outcome for a sit of $durationSec s",
  async ({ durationSec, outcome, sessionCount }) => {
    const phone = createFakePhone();
    const { controller } = await startSit(phone);
    await phone.advanceTime(durationSec);
    await controller.endSit();

    expect(controller.store.getState().result).toEqual({ durationSec, outcome });
    expect(await phone.readSessions()).toHaveLength(sessionCount);
  },
);

it("logs a sit that ended while the app was killed once, at its set duration", async () => {
  const phone = createFakePhone();
  await startSit(phone, { durationMin: 45 });
  phone.killApp();
  await phone.advanceTime(2700 + 3600);
  await launchTimer(phone);
  phone.killApp();
  await launchTimer(phone);

  expect(await phone.readSessions()).toMatchObject([{ durationSec: 2700 }]);
});

it("logs a sit once if the app is killed before it clears the stored sit", async () => {
  const phone = createFakePhone();
  await startSit(phone, { durationMin: 1 });
  phone.storage.interceptors.beforeWrite = (key) =>
    key.startsWith("activeSit/") && new Promise(() => {});
  await phone.advanceTime(70);
  phone.killApp();
  phone.storage.interceptors.beforeWrite = () => undefined;
  await launchTimer(phone);

  expect(await phone.readSessions()).toHaveLength(1);
});

it("continues the playlist after a relaunch", async () => {
  const phone = createFakePhone({ permission: "denied" });
  await startSit(phone, { durationMin: 3, intervalMin: 1 });
  await phone.advanceTime(20);
  phone.killApp();
  await phone.advanceTime(70);
  await launchTimer(phone);
  await phone.advanceTime(120);

  expect(listBellTimesSec(phone)).toEqual([0, 120, 180]);
});

it("logs a sit that was left paused for days at the next launch", async () => {
  const phone = createFakePhone();
  const { controller } = await startSit(phone, { durationMin: 30 });
  await phone.advanceTime(300);
  controller.pauseSit();
  await phone.advanceTime(2 * 86_400);
  phone.killApp();
  await launchTimer(phone);

  expect(await phone.readSessions()).toMatchObject([{ durationSec: 300 }]);
});

it("ends a sit instead of resuming it after a pause of over an hour", async () => {
  const phone = createFakePhone();
  const { controller } = await startSit(phone, { durationMin: 30 });
  await phone.advanceTime(300);
  controller.pauseSit();
  await phone.advanceTime(3601);
  controller.resumeSit();
  await phone.advanceTime(600);

  expect(controller.store.getState().result).toEqual({ durationSec: 300, outcome: "logged" });
});

it("stays paused across a relaunch", async () => {
  const phone = createFakePhone();
  const firstLaunch = await startSit(phone);
  await phone.advanceTime(90);
  firstLaunch.controller.pauseSit();
  await phone.advanceTime(1);
  phone.killApp();
  await phone.advanceTime(3600);
  const secondLaunch = await launchTimer(phone);
  await secondLaunch.controller.endSit();

  expect(await phone.readSessions()).toMatchObject([{ durationSec: 90 }]);
});

it("logs a sit whose save failed at the next launch", async () => {
  const phone = createFakePhone();
  const { controller } = await startSit(phone, { durationMin: 1 });
  phone.storage.interceptors.beforeWrite = (key) => {
    if (!phone.storage.entries.has(key)) throw new Error("disk full");
  };
  await phone.advanceTime(61);
  expect(controller.store.getState().result?.outcome).toBe("saveFailed");

  phone.killApp();
  phone.storage.interceptors.beforeWrite = () => undefined;
  await launchTimer(phone);
  expect(await phone.readSessions()).toMatchObject([{ durationSec: 60 }]);
});

it("starts one sit for a double tap on Start", async () => {
  const phone = createFakePhone();
  const { controller } = await launchTimer(phone);
  const config = buildConfig({ durationMin: 1 });
  await Promise.all([controller.startSit(config), controller.startSit(config)]);
  await phone.advanceTime(90);

  expect(listBellTimesSec(phone)).toEqual([0, 60]);
});

it("does not extend a sit that another tab has ended", async () => {
  const phone = createFakePhone();
  await startSit(phone, { durationMin: 3 });
  const otherTab = await launchTimer(phone);
  await phone.advanceTime(100);
  await otherTab.controller.endSit();
  await phone.advanceTime(200);

  expect(await phone.readSessions()).toMatchObject([{ durationSec: 100 }]);
});

it("does not replace a sit that another tab has started", async () => {
  const phone = createFakePhone();
  const staleTab = await launchTimer(phone);
  await startSit(phone, { durationMin: 5 });
  await phone.advanceTime(100);
  await staleTab.controller.startSit(buildConfig({ durationMin: 1 }));
  await phone.advanceTime(300);

  expect(await phone.readSessions()).toMatchObject([{ durationSec: 300 }]);
});

async function logSitInOtherTab() {
  const phone = createFakePhone();
  const tab = await startSit(phone, { durationMin: 1 });
  await phone.advanceTime(59);
  // Moves past the end without running this tab's timers.
  vi.setSystemTime(Date.now() + 1100);
  const otherTab = await launchTimer(phone);
  await tab.controller.restoreSit();
  return { tab, otherTab };
}

it("keeps ringing the ending bell of a sit that another tab has logged", async () => {
  const { tab } = await logSitInOtherTab();
  expect(getActiveMeditations(tab.runtime).getState().isSitActive).toBe(true);
});

it("shows the result of a sit that another tab has logged", async () => {
  const { tab } = await logSitInOtherTab();
  expect(tab.controller.store.getState().result).toEqual({ durationSec: 60, outcome: "logged" });
});

it("dismisses its result when another tab starts a sit", async () => {
  const { tab, otherTab } = await logSitInOtherTab();
  await otherTab.controller.startSit(buildConfig());
  await tab.controller.restoreSit();

  expect(tab.controller.store.getState().result).toBeNull();
});

it("stops the bells of a sit that another tab has ended early", async () => {
  const phone = createFakePhone();
  const { controller } = await startSit(phone, { durationMin: 3 });
  await phone.advanceTime(100);
  await (await launchTimer(phone)).controller.endSit();
  await controller.restoreSit();
  await phone.advanceTime(200);

  expect(listBellTimesSec(phone)).toEqual([0]);
});

it("counts as active until the ending bell has decayed", async () => {
  const phone = createFakePhone();
  const { runtime } = await startSit(phone, { durationMin: 1 });
  const isSitActive = () => getActiveMeditations(runtime).getState().isSitActive;

  await phone.advanceTime(80);
  expect(isSitActive()).toBe(true);
  await phone.advanceTime(20);
  expect(isSitActive()).toBe(false);
});
