import { describe, expect, it } from "vitest";

import { getNotificationPlanner } from "@/store/notificationPlanner";

import { buildConfig } from "../../../../test/fakes/buildSit";
import { createFakePhone } from "../../../../test/fakes/fakePhone";
import { listBellTimesSec, startSit } from "../../../../test/fakes/sitFixtures";

const HOUR_MS = 3_600_000;

function buildReminders(count: number) {
  return Array.from({ length: count }, (_, dayIndex) => ({
    id: `reminder-${dayIndex}`,
    fireAtMs: Date.now() + (13 + 24 * dayIndex) * HOUR_MS,
    title: "Uposatha",
    body: "Tomorrow",
    sound: null,
    channelName: "Reminders",
    route: "/calendar",
    isPinned: false,
  }));
}

describe("on a locked phone", () => {
  it.each(["granted", "denied"] as const)(
    "rings each bell once when silenced, with notifications %s",
    async (permission) => {
      const phone = createFakePhone({ permission });
      phone.audioDriver.device.isSilenced = true;
      await startSit(phone, { settleSec: 10, durationMin: 2, intervalMin: 1 });
      phone.lockScreen();
      await phone.advanceTime(200);

      expect(phone.listHeardBells()).toEqual([
        { atSec: 10, sound: "bowl", channel: "audio" },
        { atSec: 70, sound: "bowl", channel: "audio" },
        { atSec: 130, sound: "bowlX3", channel: "audio" },
      ]);
    },
  );

  it("rings the ending bell of a 45-minute sit on time", async () => {
    const phone = createFakePhone({ permission: "denied" });
    await startSit(phone, { durationMin: 45 });
    phone.lockScreen();
    await phone.advanceTime(2760);

    expect(listBellTimesSec(phone)).toEqual([0, 2700]);
  });

  it("rings 241 bells within a second of the clock despite drift and late status events", async () => {
    const phone = createFakePhone();
    Object.assign(phone.audioDriver.device, { playbackRate: 0.997, statusIntervalMs: 3700 });
    await startSit(phone, { durationMin: 240, intervalMin: 1 });
    phone.lockScreen();
    await phone.advanceTime(241 * 60);

    const errorsSec = listBellTimesSec(phone).map((atSec, index) => Math.abs(atSec - index * 60));
    expect(errorsSec).toHaveLength(241);
    expect(Math.max(...errorsSec)).toBeLessThan(1);
  });

  it("gives the audio mode back after the ending bell", async () => {
    const phone = createFakePhone();
    await startSit(phone, { durationMin: 1 });
    phone.lockScreen();
    await phone.advanceTime(100);

    expect(phone.audioDriver.players.size).toBe(0);
    expect(phone.audioDriver.device.mode?.interruptionMode).toBe("mixWithOthers");
  });

  it("lets the ending bell decay when the screen is unlocked during it", async () => {
    const phone = createFakePhone();
    const { controller } = await startSit(phone, { durationMin: 1 });
    phone.lockScreen();
    await phone.advanceTime(62);
    phone.unlockScreen();
    await controller.restoreSit();

    expect(phone.audioDriver.listAudiblePlayers()).toHaveLength(1);
  });
});

describe("fallback notifications", () => {
  it("keep the ending bell of the longest sit and tonight's reminder", async () => {
    const phone = createFakePhone();
    const { runtime } = await startSit(phone, { durationMin: 240, intervalMin: 1 });
    await getNotificationPlanner(runtime).replacePlan("reminders", buildReminders(64));

    const pending = phone.notifier.listPending();
    expect(pending).toContainEqual(expect.objectContaining({ sound: "bowl_x3" }));
    expect(pending).toContainEqual(expect.objectContaining({ id: "reminder-0" }));
  });

  it("ring the next 47 bells and the ending bell after a kill", async () => {
    const phone = createFakePhone();
    await startSit(phone, { durationMin: 60, intervalMin: 1, startBell: false });
    phone.killApp();
    await phone.advanceTime(3600);

    const intervalTimesSec = Array.from({ length: 47 }, (_, index) => (index + 1) * 60);
    expect(listBellTimesSec(phone)).toEqual([...intervalTimesSec, 3600]);
  });

  it("cover only the ending bell without exact alarms", async () => {
    const phone = createFakePhone({ canScheduleExactAlarms: false });
    await startSit(phone, { intervalMin: 1 });

    expect(phone.notifier.listPending()).toMatchObject([{ body: "Ending bell" }]);
  });

  it("are cancelled by Pause", async () => {
    const phone = createFakePhone();
    const { controller } = await startSit(phone);
    controller.pauseSit();
    await phone.advanceTime(0);

    expect(phone.notifier.listPending()).toEqual([]);
  });

  it("are rescheduled by Resume", async () => {
    const phone = createFakePhone();
    const { controller } = await startSit(phone, { startBell: false });
    controller.pauseSit();
    await phone.advanceTime(100);
    controller.resumeSit();
    await phone.advanceTime(0);

    expect(
      phone.notifier.listPending().map(({ fireAtMs }) => phone.getElapsedSec(fireAtMs)),
    ).toEqual([700]);
  });

  it("of a sit that ended during scheduling never ring", async () => {
    const phone = createFakePhone();
    const { schedule } = phone.notifier;
    phone.notifier.schedule = async (notification) => {
      await new Promise((resolve) => setTimeout(resolve, 500));
      await schedule(notification);
    };
    const { controller } = await startSit(phone, { durationMin: 19, startBell: false });
    await controller.endSit();
    await controller.startSit(buildConfig({ durationMin: 30, startBell: false }));
    await phone.advanceTime(31 * 60);

    expect(listBellTimesSec(phone)).toEqual([1800]);
  });

  it("leave reminders in place when a sit ends", async () => {
    const phone = createFakePhone();
    const { runtime, controller } = await startSit(phone, { durationMin: 60, intervalMin: 1 });
    const reminders = buildReminders(60);
    await getNotificationPlanner(runtime).replacePlan("reminders", reminders);
    await controller.endSit();
    await phone.advanceTime(0);

    expect(phone.notifier.listPending()).toMatchObject(reminders);
  });
});

describe("an interruption", () => {
  it("silences the player during a call and replays no bell afterwards", async () => {
    const phone = createFakePhone({ permission: "denied" });
    await startSit(phone, { durationMin: 8, intervalMin: 1 });
    await phone.advanceTime(119.9);
    phone.audioDriver.beginInterruption();
    await phone.advanceTime(310);
    phone.audioDriver.endInterruption();
    await phone.advanceTime(400);

    expect(listBellTimesSec(phone)).toEqual([0, 60, 480]);
  });

  it("hands a claimed bell back to its notification", async () => {
    const phone = createFakePhone();
    await startSit(phone, { durationMin: 1, startBell: false });
    await phone.advanceTime(55);
    phone.audioDriver.beginInterruption();
    await phone.advanceTime(60);

    expect(phone.listHeardBells()).toMatchObject([{ atSec: 60, channel: "notification" }]);
  });

  it("delays a bell that is due in under two seconds instead of losing it", async () => {
    const phone = createFakePhone();
    await startSit(phone, { durationMin: 1, startBell: false });
    await phone.advanceTime(59);
    phone.audioDriver.beginInterruption();
    await phone.advanceTime(60);

    expect(listBellTimesSec(phone)).toEqual([62]);
  });

  it("is reported to the screen", async () => {
    const phone = createFakePhone();
    const { controller } = await startSit(phone);
    phone.audioDriver.beginInterruption();
    await phone.advanceTime(0);

    expect(controller.store.getState().isAudioInterrupted).toBe(true);
  });

  it("that the system does not resume is recovered in the foreground", async () => {
    const phone = createFakePhone({ permission: "denied" });
    const { controller } = await startSit(phone, { startBell: false });
    phone.audioDriver.beginInterruption();
    await phone.advanceTime(90);
    phone.audioDriver.endInterruption({ shouldResume: false });
    await controller.restoreSit();
    await phone.advanceTime(600);

    expect(listBellTimesSec(phone)).toEqual([600]);
  });
});

describe("keeping other audio playing", () => {
  it("rings every bell without taking exclusive audio", async () => {
    const phone = createFakePhone();
    await startSit(phone, { durationMin: 2, intervalMin: 1 }, { keepOtherAudio: true });
    await phone.advanceTime(5);
    phone.lockScreen();
    expect(phone.audioDriver.device.mode?.interruptionMode).toBe("mixWithOthers");
    await phone.advanceTime(180);

    expect(listBellTimesSec(phone)).toEqual([0, 60, 120]);
  });

  it("lets the starting bell decay when the screen locks during it", async () => {
    const phone = createFakePhone();
    await startSit(phone, { settleSec: 0 }, { keepOtherAudio: true });
    phone.lockScreen();
    await phone.advanceTime(10);

    expect(phone.audioDriver.listAudiblePlayers()).toMatchObject([{ name: "bowl" }]);
  });

  it.each([1, 2])("rings a starting bell due in %i s as a notification", async (settleSec) => {
    const phone = createFakePhone();
    await startSit(phone, { settleSec }, { keepOtherAudio: true });
    phone.lockScreen();
    await phone.advanceTime(10);

    expect(phone.listHeardBells()).toEqual([{ atSec: 3, sound: "bowl", channel: "notification" }]);
  });

  it("rings an ending bell due 1 s after Resume as a notification", async () => {
    const phone = createFakePhone();
    const config = { durationMin: 1, startBell: false };
    const { controller } = await startSit(phone, config, { keepOtherAudio: true });
    await phone.advanceTime(59);
    controller.pauseSit();
    controller.resumeSit();
    await phone.advanceTime(10);

    expect(phone.listHeardBells()).toMatchObject([{ atSec: 62, channel: "notification" }]);
  });

  it("refills the notifications while the app is on screen", async () => {
    const phone = createFakePhone();
    await startSit(phone, { durationMin: 55, intervalMin: 1 }, { keepOtherAudio: true });
    await phone.advanceTime(56 * 60);

    expect(phone.listHeardBells()).toHaveLength(56);
  });

  it("falls back to the playlist when notifications are denied", async () => {
    const phone = createFakePhone({ permission: "denied" });
    await startSit(phone, { durationMin: 1 }, { keepOtherAudio: true });
    phone.lockScreen();
    await phone.advanceTime(90);

    expect(listBellTimesSec(phone)).toEqual([0, 60]);
  });
});
