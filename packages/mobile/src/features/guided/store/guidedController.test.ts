import { expect, it } from "vitest";

import { createFakePhone } from "../../../../test/fakes/fakePhone";
import { getGuidedController } from "./guidedController";

function startBodyScan() {
  const phone = createFakePhone();
  const controller = getGuidedController(phone.launchApp());
  controller.startMeditation("bodyScan");
  return { phone, controller };
}

it("is audible on a locked, silenced phone", async () => {
  const { phone } = startBodyScan();
  phone.audioDriver.device.isSilenced = true;
  await phone.advanceTime(1);
  phone.lockScreen();
  await phone.advanceTime(500);

  expect(phone.audioDriver.listAudiblePlayers()).toMatchObject([{ name: "bodyScan" }]);
});

it("logs the whole meditation when it finishes", async () => {
  const { phone } = startBodyScan();
  await phone.advanceTime(700);

  expect(await phone.readSessions()).toMatchObject([{ type: "guided", durationSec: 600 }]);
});

it("resumes at the same position after an interruption", async () => {
  const { phone, controller } = startBodyScan();
  await phone.advanceTime(180);
  phone.audioDriver.beginInterruption();
  await phone.advanceTime(10);
  phone.audioDriver.endInterruption();
  await phone.advanceTime(0);

  expect(controller.store.getState().playback).toMatchObject({
    state: "playing",
    positionSec: 180,
  });
});

it("shows as paused when the system does not resume it", async () => {
  const { phone, controller } = startBodyScan();
  await phone.advanceTime(180);
  phone.audioDriver.beginInterruption();
  phone.audioDriver.endInterruption({ shouldResume: false });
  await phone.advanceTime(10);

  expect(controller.store.getState().playback).toMatchObject({ state: "paused", positionSec: 180 });
});

it("ends instead of resuming after a pause of over an hour", async () => {
  const { phone, controller } = startBodyScan();
  await phone.advanceTime(180);
  controller.pauseMeditation();
  await phone.advanceTime(3601);
  controller.resumeMeditation();
  await phone.advanceTime(60);

  expect(await phone.readSessions()).toMatchObject([{ durationSec: 180 }]);
});

it("excludes pauses from the logged time", async () => {
  const { phone, controller } = startBodyScan();
  await phone.advanceTime(40);
  controller.pauseMeditation();
  await phone.advanceTime(300);
  controller.resumeMeditation();
  await phone.advanceTime(20);
  await controller.endMeditation();

  expect(await phone.readSessions()).toMatchObject([{ durationSec: 60 }]);
});

it("logs nothing at 59 s", async () => {
  const { phone, controller } = startBodyScan();
  await phone.advanceTime(59);
  await controller.endMeditation();

  expect(controller.store.getState().result?.outcome).toBe("tooShort");
  expect(await phone.readSessions()).toEqual([]);
});

it("logs the time listened after a kill", async () => {
  const { phone } = startBodyScan();
  await phone.advanceTime(202);
  phone.killApp();
  await phone.launchApp().recorder.recoverDrafts();

  expect(await phone.readSessions()).toMatchObject([{ durationSec: 200 }]);
});
