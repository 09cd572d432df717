import type { DaySetId, TraditionId } from "@pinegate/calendar";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { i18n } from "@/i18n/i18n";
import { RENEWAL_ID } from "@/services/notifier/allocateSlots";
import { REMINDER_SETTINGS_DOCUMENT, type ReminderSettings } from "@/store/reminderSettings";

import { planReminders } from "./planReminders";

function buildPlan(
  changes: Partial<ReminderSettings>,
  traditionId: TraditionId = "thailand",
  today = "2027-01-08",
) {
  const settings = { ...REMINDER_SETTINGS_DOCUMENT.defaultValue, ...changes };
  return planReminders({ settings, traditionId, today, versesByDate: new Map(), t: i18n.t });
}

beforeEach(() => void vi.stubEnv("TZ", "Asia/Bangkok"));
afterEach(() => vi.unstubAllEnvs());

test("plans nothing while every reminder is off", () => {
  expect(buildPlan({})).toEqual([]);
});

test.each([
  [{ eveningOn: true }, "2027-01-14T19:00+07:00", "Tomorrow: Wan Phra"],
  [{ morningOn: true }, "2027-01-15T06:00+07:00", "Today: Wan Phra"],
])("%o reminds of 15 January at %s", (settings, instant, title) => {
  const expected = { fireAtMs: Date.parse(instant), title, route: "/day/2027-01-15" };
  expect(buildPlan(settings)[0]).toMatchObject(expected);
});

test("names the observances of one day in one reminder", () => {
  const reminders = buildPlan({ morningOn: true }).filter(({ id }) => id.endsWith("2027-02-21"));
  expect(reminders).toMatchObject([{ title: "Today: Magha Puja · Wan Phra" }]);
});

test.each<[DaySetId, number]>([
  ["new-and-full-moon", 2],
  ["six-fast-days", 6],
  ["ten-fast-days", 10],
])("%s gives %i reminders in the first Chinese month of 2027", (daySetId, expectedCount) => {
  const plan = buildPlan({ morningOn: true, daySetIdsByTradition: { china: [daySetId] } }, "china");
  const inMonth = plan.filter(
    ({ route }) => route >= "/day/2027-02-06" && route <= "/day/2027-03-07",
  );
  expect(inMonth).toHaveLength(expectedCount);
});

test("ignores the day sets that were chosen for another tradition", () => {
  const plan = buildPlan({ eveningOn: true, daySetIdsByTradition: { china: ["ten-fast-days"] } });
  expect(plan).toEqual(buildPlan({ eveningOn: true }));
});

test("says that a provisional date is provisional", () => {
  const [reminder] = buildPlan({ morningOn: true }, "sri-lanka", "2040-01-01");
  expect(reminder?.body).toContain("provisional");
});

test("ends with the renewal, a minute after the last reminder time of day 60", () => {
  expect(buildPlan({ eveningOn: true, morningOn: true }).at(-1)).toMatchObject({
    id: RENEWAL_ID,
    fireAtMs: Date.parse("2027-03-09T19:01+07:00"),
    isPinned: true,
  });
});

test("stops at the end of the supported range", () => {
  const reminders = buildPlan({ eveningOn: true }, "thailand", "2050-12-01").slice(0, -1);
  expect(reminders.at(-1)?.route).toMatch(/^\/day\/2050-12-/);
});
