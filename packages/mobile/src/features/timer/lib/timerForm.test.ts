import { describe, expect, it } from "vitest";

import { buildConfig } from "../../../../test/fakes/buildSit";
import { getStartWarning } from "./getStartWarning";
import { buildTimerForm, parseTimerForm, stepDuration } from "./timerForm";

const form = buildTimerForm(buildConfig(), String);

describe("parseTimerForm", () => {
  it.each(["25", " 25 ", "025", "๒๕", "၂၅", "٢٥", "２５"])(
    "reads %j as 25 minutes",
    (durationMin) => {
      expect(parseTimerForm({ ...form, durationMin })?.durationMin).toBe(25);
    },
  );

  it.each([
    { durationMin: "" },
    { durationMin: "0" },
    { durationMin: "241" },
    { durationMin: "2.5" },
    { settleSec: "301" },
    { settleSec: "-1" },
    { intervalMin: "61" },
    { intervalMin: "ten" },
  ])("rejects %o", (fields) => {
    expect(parseTimerForm({ ...form, ...fields })).toBeNull();
  });

  it("reads blank optional fields as off", () => {
    expect(parseTimerForm({ ...form, settleSec: " ", intervalMin: "" })).toMatchObject({
      settleSec: 0,
      intervalMin: 0,
    });
  });

  it("ignores the duration text of a sit with no set end", () => {
    expect(parseTimerForm({ ...form, durationMin: "999", isOpenEnded: true })).toEqual(
      buildConfig({ durationMin: null }),
    );
  });
});

it.each([
  ["20", 1, 25],
  ["22", -1, 20],
  ["6", -1, 5],
  ["5", -1, 4],
  ["4", 1, 5],
  ["1", -1, 1],
  ["999", -1, 240],
  ["", 1, 1],
] as const)("stepDuration(%j, %i) is %i", (text, direction, expected) => {
  expect(stepDuration(text, direction)).toBe(expected);
});

it("warns before Start at zero volume", () => {
  expect(getStartWarning({ isMeditating: false, isFormValid: true, isVolumeZero: true })).toBe(
    "timer.volumeOff",
  );
});
