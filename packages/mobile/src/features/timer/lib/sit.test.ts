import { describe, expect, it } from "vitest";

import { buildSit } from "../../../../test/fakes/buildSit";
import { getSitReading } from "./getSitReading";
import { applyEnd, applyPause, applyResume, getMeditatedSec, getPhase } from "./sit";

const sit = buildSit({ settleSec: 10, durationMin: 2 });

describe("the sit state machine", () => {
  it.each([
    [9_999, "settling"],
    [10_000, "sitting"],
    [129_999, "sitting"],
    [130_000, "ended"],
  ])("at %i ms is %s", (nowMs, expected) => {
    expect(getPhase(sit, nowMs)).toBe(expected);
  });

  it("ignores a second pause", () => {
    expect(applyPause(applyPause(sit, 20_000), 50_000).pausedAtMs).toBe(20_000);
  });

  it("ignores a resume while running", () => {
    expect(applyResume(sit, 20_000)).toBe(sit);
  });

  it("ignores a second end", () => {
    expect(applyEnd(applyEnd(sit, 20_000), 50_000).endedAtMs).toBe(20_000);
  });

  it("stops a sit with no set end after four hours", () => {
    expect(getMeditatedSec(buildSit({ durationMin: null }), 86_400_000)).toBe(4 * 3600);
  });
});

describe("getSitReading", () => {
  it.each([
    [-3_600_000, "settling", 10],
    [9_500, "settling", 1],
    [10_000, "remaining", 120],
    [129_500, "remaining", 1],
    [3_600_000, "remaining", 0],
  ])("at %i ms reads %s %i s", (nowMs, label, valueSec) => {
    expect(getSitReading(sit, nowMs)).toEqual({ label, valueSec });
  });

  it("counts up in a sit with no set end", () => {
    expect(getSitReading(buildSit({ durationMin: null }), 75_000)).toEqual({
      label: "elapsed",
      valueSec: 75,
    });
  });

  it("holds its value during a pause", () => {
    expect(getSitReading(applyPause(sit, 40_000), 900_000)).toEqual({
      label: "paused",
      valueSec: 90,
    });
  });
});
