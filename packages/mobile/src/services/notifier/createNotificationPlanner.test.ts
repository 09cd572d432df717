import * as fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { MS_PER_DAY, MS_PER_MINUTE } from "@/lib/timeUnits";

import { createFakeNotifier, type FakeNotifier } from "../../../test/fakes/fakeNotifier";
import { RENEWAL_ID } from "./allocateSlots";
import { createNotificationPlanner, type NotificationPlanner } from "./createNotificationPlanner";
import { NOTIFICATION_SOURCES, type PlannedNotification } from "./scheduledNotification";

const NOW_MS = Date.parse("2027-01-08T00:00:00Z");

function buildNotification(id: string, delayMs: number, isPinned = false): PlannedNotification {
  const content = { title: id, body: "", sound: null, channelName: "Channel", route: "/" };
  return { ...content, id, fireAtMs: NOW_MS + delayMs, isPinned };
}

function buildSeries(prefix: string, count: number, intervalMs: number): PlannedNotification[] {
  return Array.from({ length: count }, (_, index) =>
    buildNotification(`${prefix}-${index + 1}`, (index + 1) * intervalMs),
  );
}

function getIds(notifications: PlannedNotification[]): string[] {
  return notifications.map(({ id }) => id);
}

const REMINDERS = [
  ...buildSeries("reminder", 60, MS_PER_DAY),
  buildNotification(RENEWAL_ID, 61 * MS_PER_DAY, true),
];
const BELLS = [
  ...buildSeries("bell", 47, MS_PER_MINUTE),
  buildNotification("ending", 240 * MS_PER_MINUTE, true),
];

let notifier: FakeNotifier;
let planner: NotificationPlanner;

beforeEach(() => {
  vi.setSystemTime(NOW_MS);
  notifier = createFakeNotifier();
  planner = createNotificationPlanner(notifier);
});

afterEach(() => vi.useRealTimers());

test("drops the farthest notifications beyond 64", async () => {
  await planner.replacePlan("reminders", buildSeries("reminder", 100, MS_PER_DAY).reverse());
  expect(getIds(notifier.listPending())).toEqual(getIds(buildSeries("reminder", 64, MS_PER_DAY)));
});

test("keeps the ending bell and the renewal when nearer bells fill every slot", async () => {
  await planner.replacePlan("reminders", REMINDERS);
  await planner.replacePlan("timer", [...BELLS, ...buildSeries("bell", 239, MS_PER_MINUTE)]);
  expect(getIds(notifier.listPending()).slice(-3)).toEqual(["bell-62", "ending", RENEWAL_ID]);
});

test("moves the renewal to the time of the first dropped reminder", async () => {
  await planner.replacePlan("reminders", REMINDERS);
  await planner.replacePlan("timer", BELLS);
  expect(notifier.listPending().slice(-2)).toMatchObject([
    { id: "reminder-15" },
    { id: RENEWAL_ID, fireAtMs: NOW_MS + 16 * MS_PER_DAY },
  ]);
});

test("restores the dropped reminders when the sit ends", async () => {
  await planner.replacePlan("reminders", REMINDERS);
  await planner.replacePlan("timer", BELLS);
  await planner.replacePlan("timer", []);
  expect(notifier.listPending()).toMatchObject(REMINDERS);
});

test("leaves no bell of a sit that ends while it is being scheduled", async () => {
  const { schedule } = notifier;
  let cancellation: Promise<boolean> | undefined;
  vi.spyOn(notifier, "schedule").mockImplementationOnce((notification) => {
    cancellation = planner.replacePlan("timer", []);
    return schedule(notification);
  });
  await planner.replacePlan("timer", BELLS);
  await cancellation;
  expect(notifier.listPending()).toEqual([]);
});

test("does not reschedule an unchanged plan", async () => {
  await planner.replacePlan("reminders", REMINDERS);
  const schedule = vi.spyOn(notifier, "schedule");
  await planner.replacePlan("reminders", REMINDERS);
  expect(schedule).not.toHaveBeenCalled();
});

test("after a restart, keeps the notifications of a source that has not planned yet", async () => {
  await planner.replacePlan("timer", BELLS);
  await createNotificationPlanner(notifier).replacePlan("reminders", []);
  expect(notifier.listPending()).toMatchObject(BELLS);
});

test("after a restart, re-arms alarms that a force stop may have cleared", async () => {
  await planner.replacePlan("reminders", REMINDERS);
  const schedule = vi.spyOn(notifier, "schedule");
  await createNotificationPlanner(notifier).replacePlan("reminders", REMINDERS);
  expect(schedule).toHaveBeenCalledTimes(REMINDERS.length);
});

test("re-arms alarms once exact alarms are allowed", async () => {
  notifier.device.canScheduleExactAlarms = false;
  await planner.replacePlan("reminders", REMINDERS);
  notifier.device.canScheduleExactAlarms = true;
  const schedule = vi.spyOn(notifier, "schedule");
  await planner.replacePlan("reminders", REMINDERS);
  expect(schedule).toHaveBeenCalledTimes(REMINDERS.length);
});

test("skips a new notification that is due within 2 seconds", async () => {
  const plan = [buildNotification("imminent", 1999), buildNotification("schedulable", 2000)];
  await planner.replacePlan("timer", plan);
  expect(getIds(notifier.listPending())).toEqual(["schedulable"]);
});

test("keeps an overdue notification that the OS has not delivered yet", async () => {
  await planner.replacePlan("reminders", REMINDERS);
  vi.setSystemTime(NOW_MS + MS_PER_DAY + MS_PER_MINUTE);
  await planner.replacePlan("reminders", REMINDERS);
  expect(getIds(notifier.deliverDue())).toEqual(["reminder-1"]);
});

test("cancels everything when the permission is revoked", async () => {
  await planner.replacePlan("reminders", REMINDERS);
  notifier.device.permission = "denied";
  await planner.replacePlan("timer", BELLS);
  expect(notifier.listPending()).toEqual([]);
});

test("resolves to false when the OS refuses a notification", async () => {
  vi.spyOn(notifier, "schedule").mockRejectedValueOnce(new Error("refused"));

  expect(await planner.replacePlan("reminders", REMINDERS)).toBe(false);
});

test("schedules the other notifications when the OS refuses one", async () => {
  vi.spyOn(notifier, "schedule").mockRejectedValueOnce(new Error("refused"));

  await planner.replacePlan("reminders", REMINDERS);

  expect(notifier.listPending()).toHaveLength(REMINDERS.length - 1);
});

test("concurrent replacements settle on the nearest 64 of each source's last plan", async () => {
  const replacement = fc.record({
    source: fc.constantFrom(...NOTIFICATION_SOURCES),
    count: fc.nat(90),
    intervalMs: fc.integer({ min: MS_PER_MINUTE, max: MS_PER_DAY }),
  });
  const property = fc.asyncProperty(fc.array(replacement), async (replacements) => {
    notifier = createFakeNotifier();
    planner = createNotificationPlanner(notifier);
    const plans = replacements.map(
      ({ source, count, intervalMs }) => [source, buildSeries(source, count, intervalMs)] as const,
    );
    await Promise.all(plans.map(([source, plan]) => planner.replacePlan(source, plan)));

    const plannedTimes = [...new Map(plans).values()].flat().map(({ fireAtMs }) => fireAtMs);
    const expectedTimes = plannedTimes.sort((a, b) => a - b).slice(0, 64);
    expect(notifier.listPending().map(({ fireAtMs }) => fireAtMs)).toEqual(expectedTimes);
  });
  await fc.assert(property, { seed: 64 });
});
