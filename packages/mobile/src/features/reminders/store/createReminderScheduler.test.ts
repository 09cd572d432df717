import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { RENEWAL_ID } from "@/services/notifier/allocateSlots";
import { REMINDER_SETTINGS_DOCUMENT, type ReminderSettings } from "@/store/reminderSettings";

import { createFakeNotifier, type FakeNotifier } from "../../../../test/fakes/fakeNotifier";
import { createFakeStorage } from "../../../../test/fakes/fakeStorage";
import { createTestRuntime } from "../../../../test/fakes/testRuntime";
import { createReminderScheduler } from "./createReminderScheduler";

const loadVerse = vi.fn(async (_runtime: unknown, date: string) => ({
  text: `Verse for ${date}`,
  reference: "Dhp 1",
  route: `/texts/${date}`,
}));

let notifier: FakeNotifier;
let storage: ReturnType<typeof createFakeStorage>;

/** Starts a new app process on the same device and plans once. */
async function launchApp(changes: Partial<ReminderSettings> = {}) {
  const runtime = createTestRuntime({ notifier, storage });
  await runtime.settings.update((current) => ({
    ...current,
    hasOnboarded: true,
    traditionId: "thailand",
  }));
  await runtime
    .getDocument(REMINDER_SETTINGS_DOCUMENT)
    .update((current) => ({ ...current, ...changes }));
  const scheduler = createReminderScheduler(runtime, loadVerse);
  await scheduler.refreshPlan();
  return scheduler;
}

function deliverAt(instant: string) {
  vi.setSystemTime(instant);
  return notifier.deliverDue();
}

beforeEach(() => {
  vi.stubEnv("TZ", "Asia/Bangkok");
  vi.setSystemTime("2027-01-14T09:00+07:00");
  notifier = createFakeNotifier();
  storage = createFakeStorage();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test("the evening reminder comes while the app stays closed", async () => {
  await launchApp({ eveningOn: true });
  expect(deliverAt("2027-01-14T18:59+07:00")).toEqual([]);
  expect(deliverAt("2027-01-14T19:00+07:00")).toMatchObject([{ title: "Tomorrow: Wan Phra" }]);
});

test("the evening reminder comes once after a restart at 17:00", async () => {
  await launchApp({ eveningOn: true });
  vi.setSystemTime("2027-01-14T17:00+07:00");
  await launchApp();
  expect(deliverAt("2027-01-14T19:00+07:00")).toHaveLength(1);
});

test("a restart with unreadable storage keeps the pending reminders", async () => {
  await launchApp({ eveningOn: true });
  vi.spyOn(storage, "getItem").mockRejectedValue(new Error("unreadable"));
  await launchApp();
  expect(deliverAt("2027-01-14T19:00+07:00")).toHaveLength(1);
});

test("after a flight to Los Angeles, each reminder moves to 19:00 local time", async () => {
  const scheduler = await launchApp({ eveningOn: true });
  vi.stubEnv("TZ", "America/Los_Angeles");
  await scheduler.refreshPlan();
  const expectedTimes = ["01-14", "01-21", "01-29", "02-05", "02-13", "02-20"].map((monthDay) =>
    Date.parse(`2027-${monthDay}T19:00-08:00`),
  );
  const delivered = deliverAt("2027-02-21T00:00-08:00");
  expect(delivered.map(({ fireAtMs }) => fireAtMs)).toEqual(expectedTimes);
});

test.each([
  ["02:30", "2027-03-14", "skips"],
  ["01:30", "2027-11-07", "repeats"],
])("%s on %s, which daylight saving %s, fires once", async (verseTime, date) => {
  vi.stubEnv("TZ", "America/Los_Angeles");
  vi.setSystemTime(`${date}T00:00-08:00`);
  const scheduler = await launchApp({ verseOn: true, verseTime });
  for (const hour of ["01", "02", "03", "04"]) {
    deliverAt(`${date}T${hour}:00-08:00`);
    await scheduler.refreshPlan();
  }
  expect(notifier.listDelivered()).toMatchObject([{ id: `verse-${date}` }]);
});

test("each verse reminder carries the verse and route of its own day", async () => {
  await launchApp({ verseOn: true });
  expect(deliverAt("2027-01-16T08:00+07:00")).toMatchObject([
    { title: "Dhp 1", body: "Verse for 2027-01-15", route: "/texts/2027-01-15" },
    { title: "Dhp 1", body: "Verse for 2027-01-16", route: "/texts/2027-01-16" },
  ]);
});

test("a verse that fails to load is reported and does not block other reminders", async () => {
  loadVerse.mockRejectedValueOnce(new Error("unreadable"));
  const scheduler = await launchApp({ eveningOn: true, verseOn: true });
  expect(scheduler.store.getState()).toMatchObject({
    hasFailed: true,
    nextReminder: { id: "evening-2027-01-14" },
  });
});

test("with every reminder on, the 64th slot asks the user to open the app", async () => {
  await launchApp({ eveningOn: true, morningOn: true, verseOn: true });
  expect(notifier.listPending().slice(63)).toMatchObject([{ id: RENEWAL_ID }]);
});

test("nothing is scheduled when the user denies the permission", async () => {
  notifier = createFakeNotifier({ permission: "undetermined", promptAnswer: "denied" });
  const scheduler = await launchApp({ eveningOn: true });
  await scheduler.requestPermission();
  expect(scheduler.store.getState().permission).toBe("denied");
  expect(notifier.listPending()).toEqual([]);
});

test("granting the permission schedules the enabled reminders", async () => {
  notifier.device.permission = "undetermined";
  const scheduler = await launchApp({ eveningOn: true });
  await scheduler.requestPermission();
  expect(deliverAt("2027-01-14T19:00+07:00")).toHaveLength(1);
});

test("switching every reminder off also cancels the renewal", async () => {
  await launchApp({ eveningOn: true });
  await launchApp({ eveningOn: false });
  expect(notifier.listPending()).toEqual([]);
});
