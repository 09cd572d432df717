import { observancesBetween } from "@pinegate/calendar";
import { expect, test } from "vitest";

import { i18n } from "@/i18n/i18n";

import { listDateNotes } from "./listDateNotes";

test.each([
  ["thailand", "2027-05-20", /^$/],
  ["sri-lanka", "2028-01-11", /provisional/],
  ["sri-lanka", "2026-05-30", /official announcement moved/],
  ["tibet", "2027-06-13", /skipped/],
  ["tibet", "2026-02-11", /doubled/],
] as const)("the notes for %s on %s match %s", (traditionId, date, expectedPattern) => {
  const notes = observancesBetween(traditionId, date, date).flatMap((observance) =>
    listDateNotes(observance, i18n.t),
  );
  expect(notes.join(" ")).toMatch(expectedPattern);
});
