import { randomUUID } from "node:crypto";

import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createFakeStorage } from "../../../test/fakes/fakeStorage";
import { createDailyIdProvider } from "./createDailyIdProvider";

beforeEach(() => void vi.setSystemTime(new Date(2027, 0, 8, 23, 59)));
afterEach(() => void vi.useRealTimers());

test("keeps the id across a restart on the same day", async () => {
  const storage = createFakeStorage();
  const firstId = await createDailyIdProvider(storage, randomUUID)();
  expect(await createDailyIdProvider(storage, randomUUID)()).toBe(firstId);
});

test("replaces the id at local midnight", async () => {
  const getDailyId = createDailyIdProvider(createFakeStorage(), randomUUID);
  const firstId = await getDailyId();

  vi.setSystemTime(new Date(2027, 0, 9, 0, 0));

  expect(await getDailyId()).not.toBe(firstId);
});

test("keeps no copy of the previous day's id", async () => {
  const storage = createFakeStorage();
  const getDailyId = createDailyIdProvider(storage, randomUUID);
  const firstId = await getDailyId();

  vi.setSystemTime(new Date(2027, 0, 9, 0, 0));
  await getDailyId();

  expect(JSON.stringify([...storage.entries])).not.toContain(firstId);
});
