import { observancesBetween, TRADITION_IDS, type TraditionId } from "@pinegate/calendar";
import ICAL from "ical.js";
import { expect, test } from "vitest";

import { i18n } from "@/i18n/i18n";

import { buildYearIcs } from "./buildYearIcs";

function parseEvents(traditionId: TraditionId, year: number, nowMs = 0) {
  const { text } = buildYearIcs(traditionId, year, nowMs, i18n.t);
  const components = ICAL.Component.fromString(text).getAllSubcomponents("vevent");
  return components.map((component) => new ICAL.Event(component));
}

test.each(TRADITION_IDS)("ical.js reads back every observance of %s", (traditionId) => {
  const expected = observancesBetween(traditionId, "2027-01-01", "2027-12-31").map(
    ({ date, nameKey, aboutKey }) => ({
      date,
      duration: "P1D",
      summary: i18n.t(nameKey),
      description: expect.stringContaining(i18n.t(aboutKey)),
    }),
  );
  const actual = parseEvents(traditionId, 2027).map((event) => ({
    date: event.startDate.toString(),
    duration: event.duration.toString(),
    summary: event.summary,
    description: event.description,
  }));
  expect(actual).toEqual(expected);
});

test("UIDs are unique across traditions", () => {
  const uids = TRADITION_IDS.flatMap((id) => parseEvents(id, 2027)).map(({ uid }) => uid);
  expect(new Set(uids).size).toBe(uids.length);
});

test("a later export has the same UIDs", () => {
  const getUids = (nowMs: number) => parseEvents("tibet", 2027, nowMs).map(({ uid }) => uid);
  expect(getUids(Date.parse("2027-06-01T00:00:00Z"))).toEqual(getUids(0));
});

test("a provisional date is tentative", () => {
  const [event] = parseEvents("sri-lanka", 2040);
  expect(event?.component.getFirstPropertyValue("status")).toBe("TENTATIVE");
});
