import * as fc from "fast-check";
import { expect, it } from "vitest";

import { createFakePhone } from "../../../../test/fakes/fakePhone";
import { launchTimer, listBellTimesSec, startSit } from "../../../../test/fakes/sitFixtures";

const DURATION_MIN = 5;
/** A bell that audio hands back rings up to 3 s late, rounded up to a whole second. */
const MAX_BELL_DELAY_SEC = 5;
/** The claim window plus the drift tolerance. */
const KILL_WINDOW_SEC = 11;

const secondsArbitrary = fc
  .noBias(fc.integer({ min: 1, max: 280 }))
  .map((quarters) => quarters / 4);

const scenarioArbitrary = fc.record({
  settleSec: fc.integer({ min: 0, max: 20 }),
  playbackRate: fc.constantFrom(0.997, 1, 1.003),
  /** Repeats. false drops a status event, so JavaScript stalls for up to 7 s. */
  statusPattern: fc.array(fc.boolean(), { maxLength: 14, size: "max" }),
  events: fc.array(
    fc.record({
      action: fc.constantFrom("pause", "kill", "interrupt", "lock"),
      delaySec: secondsArbitrary,
      durationSec: secondsArbitrary,
    }),
    { minLength: 2, maxLength: 6 },
  ),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Pause = { atSec: number; durationSec: number };

async function runScenario({ settleSec, playbackRate, statusPattern, events }: Scenario) {
  const phone = createFakePhone();
  let statusIndex = 0;
  Object.assign(phone.audioDriver.device, {
    playbackRate,
    shouldDeliverStatus: () => statusPattern[statusIndex++ % (statusPattern.length + 1)] ?? true,
  });
  let { controller } = await startSit(phone, {
    settleSec,
    durationMin: DURATION_MIN,
    intervalMin: 1,
  });
  const pauses: Pause[] = [];
  const killTimesSec: number[] = [];

  for (const { action, delaySec, durationSec } of events) {
    await phone.advanceTime(delaySec);
    if (action === "pause") {
      pauses.push({ atSec: phone.getElapsedSec(), durationSec });
      controller.pauseSit();
      await phone.advanceTime(durationSec);
      controller.resumeSit();
    } else if (action === "kill") {
      killTimesSec.push(phone.getElapsedSec());
      phone.killApp();
      await phone.advanceTime(durationSec);
      ({ controller } = await launchTimer(phone));
    } else if (action === "interrupt") {
      phone.audioDriver.beginInterruption();
      await phone.advanceTime(durationSec);
      phone.audioDriver.endInterruption();
    } else {
      phone.lockScreen();
      await phone.advanceTime(durationSec);
      phone.unlockScreen();
      await controller.restoreSit();
    }
  }
  await phone.advanceTime(settleSec + DURATION_MIN * 60);
  return { phone, pauses, killTimesSec };
}

function listDueTimesSec(settleSec: number, pauses: Pause[]): number[] {
  return Array.from({ length: DURATION_MIN + 1 }, (_, minute) =>
    pauses.reduce(
      (dueSec, pause) => (pause.atSec <= dueSec ? dueSec + pause.durationSec : dueSec),
      settleSec + minute * 60,
    ),
  );
}

it("logs exactly one full session after random pauses, kills and interruptions", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { phone } = await runScenario(scenario);
    expect(await phone.readSessions()).toMatchObject([{ durationSec: DURATION_MIN * 60 }]);
  });
  await fc.assert(property, { seed: 108, numRuns: 25 });
});

it("rings each bell once, unless a kill just precedes it or a pause cuts it off", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { phone, pauses, killTimesSec } = await runScenario(scenario);
    const heardTimesSec = listBellTimesSec(phone);
    const dueTimesSec = listDueTimesSec(scenario.settleSec, pauses);
    // Within the drift tolerance, a bell can fall on either side of a pause.
    const resumeTimesSec = pauses.map(({ atSec, durationSec }) => atSec + durationSec);
    fc.pre(
      !dueTimesSec.some((dueSec) => resumeTimesSec.some((atSec) => Math.abs(dueSec - atSec) < 1)),
    );
    let matchedCount = 0;

    for (const dueSec of dueTimesSec) {
      const ringCount = heardTimesSec.filter(
        (atSec) => atSec > dueSec - 1 && atSec < dueSec + MAX_BELL_DELAY_SEC,
      ).length;
      const canBeLost =
        killTimesSec.some((atSec) => atSec > dueSec - KILL_WINDOW_SEC && atSec < dueSec + 1) ||
        pauses.some(({ atSec }) => atSec >= dueSec && atSec < dueSec + MAX_BELL_DELAY_SEC);
      expect(ringCount, `bell due at ${dueSec} s`).toBeOneOf(canBeLost ? [0, 1] : [1]);
      matchedCount += ringCount;
    }
    expect(heardTimesSec).toHaveLength(matchedCount);
  });
  await fc.assert(property, { seed: 1080, numRuns: 75 });
});
