import { expect, test } from "vitest";

import { MAX_NOTE_LENGTH } from "@/lib/practice/practiceSession";
import { sumSessionsByDate } from "@/lib/practice/practiceTotals";

import { buildSession } from "../../../test/fakes/buildSession";
import { createFakeStorage } from "../../../test/fakes/fakeStorage";
import { createTestRuntime } from "../../../test/fakes/testRuntime";

const SHARD_KEY = "log/v1/2027-01/0";

async function createLogWith(sessions) {
  const storage = createFakeStorage();
  const { practiceLog, storageHealth } = createTestRuntime({ storage });
  await practiceLog.saveSessions(sessions);
  return { storage, practiceLog, storageHealth };
}

async function readAfterRestart({ entries }) {
  const { practiceLog } = createTestRuntime({ storage: createFakeStorage(entries) });
  await practiceLog.loadTotals();
  const { sessions } = await practiceLog.readAllSessions();
  return { sessions, totalsByDate: practiceLog.store.getState().totalsByDate };
}

function failShardReads(storage) {
  storage.interceptors.beforeRead = (key) =>
    key === SHARD_KEY && Promise.reject(new Error("I/O error"));
}

test("sessions survive a restart with every field", async () => {
  const sessions = [
    buildSession({ phraseId: "buddho", note: "สงบ" }),
    buildSession({ localDate: "2026-12-31" }),
  ];
  const { storage } = await createLogWith(sessions);
  expect((await readAfterRestart(storage)).sessions).toEqual(sessions);
});

test("saving an id again replaces its session", async () => {
  const session = buildSession({ count: 50 });
  const { practiceLog } = await createLogWith([session]);
  await practiceLog.saveSessions([{ ...session, count: 108 }]);
  expect(await practiceLog.readMonth("2027-01")).toEqual([{ ...session, count: 108 }]);
});

test("deleting a day's last session removes the day from the totals", async () => {
  const session = buildSession();
  const { practiceLog } = await createLogWith([session, buildSession({ localDate: "2027-01-07" })]);
  await practiceLog.loadTotals();
  await practiceLog.deleteSessions([session]);
  expect(Object.keys(practiceLog.store.getState().totalsByDate)).toEqual(["2027-01-07"]);
});

test.each([
  ["many sessions", 20_000, null],
  ["long notes", 100, "ก".repeat(MAX_NOTE_LENGTH)],
])("a month with %s stays within Android's 2 MB row limit", async (_name, length, note) => {
  const { storage } = await createLogWith(Array.from({ length }, () => buildSession({ note })));
  const byteLengths = [...storage.entries.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteLengths)).toBeLessThan(2_000_000);
  expect((await readAfterRestart(storage)).sessions).toHaveLength(length);
});

test("a save leaves a corrupt shard untouched", async () => {
  const { storage, practiceLog } = await createLogWith([]);
  storage.entries.set(SHARD_KEY, "[[truncated");
  const session = buildSession();
  await practiceLog.saveSessions([session]);
  expect(storage.entries.get(SHARD_KEY)).toBe("[[truncated");
  expect(await practiceLog.readAllSessions()).toEqual({
    sessions: [session],
    skippedShardCount: 1,
    hasUnreadableShard: false,
  });
});

test("a save during a read failure keeps both old and new sessions", async () => {
  const sessions = [buildSession(), buildSession()];
  const { storage, practiceLog } = await createLogWith([sessions[0]]);
  failShardReads(storage);
  await practiceLog.saveSessions([sessions[1]]);
  expect(await readAfterRestart(storage)).toEqual({
    sessions,
    totalsByDate: sumSessionsByDate(sessions),
  });
});

test("a read failure is reported", async () => {
  const { storage, practiceLog, storageHealth } = await createLogWith([buildSession()]);
  failShardReads(storage);
  await practiceLog.readMonth("2027-01");
  expect(storageHealth.store.getState().failures).toMatchObject([
    { key: SHARD_KEY, kind: "unreadable" },
  ]);
});

test.each([0, 1, 2])(
  "totals match the sessions after a crash following write %i",
  async (writeLimit) => {
    const { storage, practiceLog } = await createLogWith([buildSession()]);
    let writeCount = 0;
    storage.interceptors.beforeWrite = () =>
      writeCount++ >= writeLimit && Promise.reject(new Error("killed"));
    await practiceLog
      .saveSessions([buildSession({ localDate: "2027-01-09" })])
      .catch(() => undefined);
    const { sessions, totalsByDate } = await readAfterRestart(storage);
    expect(totalsByDate).toEqual(sumSessionsByDate(sessions));
  },
);
