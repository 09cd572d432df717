import { expect, test, vi } from "vitest";

import { ZONE_IDS } from "@/lib/zones";

import { VIEWPOINTS } from "../data/places";
import { createTempleVisit, INCENSE_BURN_MS } from "./templeVisit";

test("looking around notifies no subscriber", () => {
  const visit = createTempleVisit();
  const listener = vi.fn();
  visit.store.subscribe(listener);
  visit.setAxes(0, 0, 1);
  for (let count = 0; count < 600; count += 1) visit.step(1 / 60, 0);
  expect(listener).not.toHaveBeenCalled();
});

test.each(ZONE_IDS)("interrupted travel to %s still arrives", (zone) => {
  const visit = createTempleVisit();
  visit.travelTo(zone, false);
  visit.step(0.1, 0);
  visit.finishRoute();
  expect(visit.store.getState()).toMatchObject({ zone, destination: null });
});

test("the joystick cancels travel", () => {
  const visit = createTempleVisit();
  visit.travelTo("main-hall", false);
  expect(visit.store.getState().destination).toBe("main-hall");
  visit.setAxes(1, 0);
  visit.step(0.1, 0);
  expect(visit.store.getState().destination).toBeNull();
});

test("a short step back from the hall's viewpoint stays in the hall", () => {
  const visit = createTempleVisit();
  visit.travelTo("main-hall", true);
  visit.setAxes(0, -1);
  for (let count = 0; count < 7; count += 1) visit.step(0.1, 0);
  expect(visit.store.getState().zone).toBe("main-hall");
});

test("an instant walk from the bench stands the user up at the target", () => {
  const visit = createTempleVisit();
  visit.travelTo("bench", true);
  visit.setSeated(true, true);
  visit.walkTo(VIEWPOINTS["main-hall"], true);
  expect(visit.store.getState()).toMatchObject({
    zone: "main-hall",
    hallDistanceMetres: 0,
    isSeated: false,
  });
});

test.each([
  { elapsedMs: INCENSE_BURN_MS - 1, expected: true },
  { elapsedMs: INCENSE_BURN_MS, expected: false },
])("isIncenseLit is $expected after $elapsedMs ms", ({ elapsedMs, expected }) => {
  const visit = createTempleVisit();
  visit.offerIncense(0);
  visit.setClock(new Date(elapsedMs));
  expect(visit.store.getState().isIncenseLit).toBe(expected);
});

test("a tapped point is marked until the walk ends", () => {
  const visit = createTempleVisit();
  const target = { x: VIEWPOINTS.courtyard.x, z: VIEWPOINTS.courtyard.z };
  visit.walkTo(target, false);
  expect(visit.frame.walkTarget).toEqual(target);
  visit.finishRoute();
  expect(visit.frame.walkTarget).toBeUndefined();
});
