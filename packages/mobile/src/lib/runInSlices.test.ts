import { afterEach, expect, it, vi } from "vitest";

import { runInSlices } from "./runInSlices";

afterEach(() => vi.restoreAllMocks());

it("lets a timer run between slow steps", async () => {
  const events: string[] = [];
  vi.spyOn(performance, "now").mockImplementation(() => events.length * 100);
  function* runSteps() {
    events.push("first step");
    yield;
    events.push("second step");
  }
  setTimeout(() => events.push("timer"), 0);
  await runInSlices(runSteps());
  expect(events).toEqual(["first step", "timer", "second step"]);
});
