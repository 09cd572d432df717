import { getSitController } from "@/features/timer/store/sitController";
import type { TimerConfig } from "@/store/timerPresets";

import { buildConfig } from "./buildSit";
import type { FakePhone } from "./fakePhone";

export async function launchTimer(phone: FakePhone) {
  const runtime = phone.launchApp();
  const controller = getSitController(runtime);
  await runtime.recorder.recoverDrafts();
  await controller.restoreSit();
  return { runtime, controller };
}

export async function startSit(
  phone: FakePhone,
  overrides: Partial<TimerConfig> = {},
  options = { keepOtherAudio: false },
) {
  const app = await launchTimer(phone);
  await app.controller.startSit(buildConfig(overrides), options);
  await phone.advanceTime(0);
  return app;
}

export function listBellTimesSec(phone: FakePhone): number[] {
  return phone.listHeardBells().map((bell) => bell.atSec);
}
