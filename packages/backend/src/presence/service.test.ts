import { describe, expect, test } from "vitest";

import { createInstallId } from "../../test/createInstallId";
import { setUpDatabase } from "../../test/setUpDatabase";
import { upsertVisitors } from "./queries";
import { createPresenceService } from "./service";

const CALLER_ID = createInstallId(0);
const OTHER_ID = createInstallId(1);

const database = setUpDatabase();

function createInstance({ maxVisitors = 100_000, startMs = 0 } = {}) {
  let nowMs = startMs;
  const service = createPresenceService({
    pool: database.getPool(),
    clock: { now: () => nowMs },
    maxVisitors,
  });
  function advanceClock(durationMs: number) {
    nowMs += durationMs;
    service.evictExpiredVisitors();
  }
  return { ...service, advanceClock };
}

describe("one instance", () => {
  test("counts every other visitor on the caller's first heartbeat", () => {
    const instance = createInstance();
    instance.recordHeartbeat(OTHER_ID);
    expect(instance.recordHeartbeat(CALLER_ID)).toBe(1);
  });

  test("excludes the caller before and after its heartbeat is stored", async () => {
    const instance = createInstance();
    expect(instance.recordHeartbeat(CALLER_ID)).toBe(0);
    await instance.syncWithDatabase();
    expect(instance.recordHeartbeat(CALLER_ID)).toBe(0);
  });

  test.each([
    { ageMs: 89_999, expectedCount: 1 },
    { ageMs: 90_000, expectedCount: 0 },
  ])(
    "counts $expectedCount when the other heartbeat is $ageMs ms old",
    ({ ageMs, expectedCount }) => {
      const instance = createInstance();
      instance.recordHeartbeat(OTHER_ID);
      instance.advanceClock(ageMs);
      expect(instance.recordHeartbeat(CALLER_ID)).toBe(expectedCount);
    },
  );

  test("measures expiry from the latest heartbeat", () => {
    const instance = createInstance();
    instance.recordHeartbeat(OTHER_ID);
    instance.advanceClock(60_000);
    instance.recordHeartbeat(OTHER_ID);
    instance.advanceClock(60_000);
    expect(instance.recordHeartbeat(CALLER_ID)).toBe(1);
  });

  test("stores one row for an id sent in both cases within a batch", async () => {
    const instance = createInstance();
    instance.recordHeartbeat(CALLER_ID);
    instance.recordHeartbeat(CALLER_ID.toUpperCase());
    await instance.syncWithDatabase();
    expect(await database.selectInstallIds()).toEqual([CALLER_ID]);
  });

  test("deletes only expired ids from the database", async () => {
    await upsertVisitors(database.getPool(), [
      { installId: CALLER_ID, ageMs: 60_000 },
      { installId: OTHER_ID, ageMs: 90_000 },
    ]);
    await createInstance().syncWithDatabase();
    expect(await database.selectInstallIds()).toEqual([CALLER_ID]);
  });

  test("saturates the count at maxVisitors", () => {
    const instance = createInstance({ maxVisitors: 2 });
    const counts = [0, 1, 2, 3, 4].map((index) => instance.recordHeartbeat(createInstallId(index)));
    expect(counts).toEqual([0, 1, 2, 2, 2]);
  });
});

describe("several instances", () => {
  test("exclude a caller whose earlier heartbeat reached another instance", async () => {
    const [writer, reader] = [createInstance(), createInstance()];
    writer.recordHeartbeat(CALLER_ID);
    writer.recordHeartbeat(OTHER_ID);
    await writer.syncWithDatabase();
    await reader.syncWithDatabase();
    expect(reader.recordHeartbeat(CALLER_ID)).toBe(1);
  });

  test("expire a visitor by the heartbeat's age, whatever their clocks read", async () => {
    const [writer, reader] = [createInstance(), createInstance({ startMs: 86_400_000 })];
    writer.recordHeartbeat(OTHER_ID);
    writer.advanceClock(60_000);
    await writer.syncWithDatabase();
    await reader.syncWithDatabase();

    reader.advanceClock(1_000);
    expect(reader.recordHeartbeat(CALLER_ID)).toBe(1);
    reader.advanceClock(29_000);
    expect(reader.recordHeartbeat(CALLER_ID)).toBe(0);
  });

  test("share a heartbeat that arrives while the previous one is being written", async () => {
    const [writer, reader] = [createInstance(), createInstance()];
    writer.recordHeartbeat(OTHER_ID);
    writer.advanceClock(60_000);
    const activeSync = writer.syncWithDatabase();
    writer.recordHeartbeat(OTHER_ID);
    await activeSync;
    await writer.syncWithDatabase();
    await reader.syncWithDatabase();

    reader.advanceClock(30_000);
    expect(reader.recordHeartbeat(CALLER_ID)).toBe(1);
  });

  test("agree after concurrently writing the same ids in opposite orders", async () => {
    const [first, second] = [createInstance(), createInstance()];
    const installIds = Array.from({ length: 12_000 }, (_, index) => createInstallId(index + 1));
    for (const installId of installIds) first.recordHeartbeat(installId);
    for (const installId of installIds.toReversed()) second.recordHeartbeat(installId);
    await Promise.all([first.syncWithDatabase(), second.syncWithDatabase()]);

    const reader = createInstance();
    await reader.syncWithDatabase();
    const counts = [first, second, reader].map((instance) => instance.recordHeartbeat(CALLER_ID));
    expect(counts).toEqual([12_000, 12_000, 12_000]);
  });
});
