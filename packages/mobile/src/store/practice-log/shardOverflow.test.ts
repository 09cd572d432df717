import { describe, expect, test } from "vitest";

import { MAX_NOTE_LENGTH } from "@/lib/practice/practiceSession";
import { sumSessionsByDate } from "@/lib/practice/practiceTotals";

import { createAndroidStorage } from "../../../test/fakes/androidStorage";
import { sortById } from "../../../test/fakes/backupDevice";
import { buildSession } from "../../../test/fakes/buildSession";
import { createFakeStorage } from "../../../test/fakes/fakeStorage";
import { createTestRuntime } from "../../../test/fakes/testRuntime";

const LONG_NOTE = "禪".repeat(MAX_NOTE_LENGTH);
const FULL_SHARD_SESSION_COUNT = 2000;

async function readAfterRestart(storage) {
  const { practiceLog } = createTestRuntime({ storage });
  await practiceLog.loadTotals();
  const { sessions } = await practiceLog.readAllSessions();
  return { sessions: sortById(sessions), totalsByDate: practiceLog.store.getState().totalsByDate };
}

/** Runs `operation` in a process that is killed after `writeLimit` writes. */
async function runUntilCrash({ entries }, writeLimit, operation) {
  const storage = createFakeStorage(entries);
  let writeCount = 0;
  storage.interceptors.beforeWrite = () =>
    writeCount++ >= writeLimit && Promise.reject(new Error("killed"));
  await operation(createTestRuntime({ storage }).practiceLog).catch(() => undefined);
}

test.each([
  ["three-byte characters", LONG_NOTE],
  ["escaped characters", "\u0001".repeat(MAX_NOTE_LENGTH)],
])("a month stays readable on Android after 40 edits that add %s", async (_name, note) => {
  const storage = createAndroidStorage();
  const { practiceLog } = createTestRuntime({ storage });
  const sessions = Array.from({ length: 40 }, () => buildSession());
  await practiceLog.saveSessions(sessions);

  const editedSessions = sessions.map((session) => ({ ...session, note }));
  for (const session of editedSessions) await practiceLog.saveSessions([session]);

  expect((await readAfterRestart(storage)).sessions).toEqual(sortById(editedSessions));
});

test("an edit that overflows a shard removes the old copy", async () => {
  const storage = createFakeStorage();
  const { practiceLog } = createTestRuntime({ storage });
  const sessions = Array.from({ length: FULL_SHARD_SESSION_COUNT }, () => buildSession());
  await practiceLog.saveSessions(sessions);
  await practiceLog.saveSessions([{ ...sessions[0], note: LONG_NOTE }]);

  expect(storage.entries.get("log/v1/2027-01/0")).not.toContain(sessions[0].id);
});

// The writes are: invalidate the totals, write the new shard, write the old shard, cache the totals.
describe.each([0, 1, 2, 3, 4])(
  "an edit that overflows a shard, killed after write %i",
  (writeLimit) => {
    async function interruptEdit() {
      const storage = createFakeStorage();
      const [original, ...others] = sortById(
        Array.from({ length: FULL_SHARD_SESSION_COUNT }, () => buildSession()),
      );
      await createTestRuntime({ storage }).practiceLog.saveSessions([original, ...others]);
      const edited = { ...original, count: 1, note: LONG_NOTE };
      await runUntilCrash(storage, writeLimit, (log) => log.saveSessions([edited]));
      return { storage, session: writeLimit < 2 ? original : edited, others };
    }

    test("keeps each session once", async () => {
      const { storage, session, others } = await interruptEdit();
      const sessions = [session, ...others];
      expect(await readAfterRestart(storage)).toEqual({
        sessions,
        totalsByDate: sumSessionsByDate(sessions),
      });
    });

    test("accepts a later edit", async () => {
      const { storage, session, others } = await interruptEdit();
      const edited = { ...session, count: 2, note: LONG_NOTE };
      await createTestRuntime({ storage }).practiceLog.saveSessions([edited]);
      expect((await readAfterRestart(storage)).sessions).toEqual([edited, ...others]);
    });

    test("does not restore the older copy when a later deletion is killed", async () => {
      const { storage, session } = await interruptEdit();
      await runUntilCrash(storage, 2, (log) => log.deleteSessions([session]));
      const { sessions } = await readAfterRestart(storage);
      expect([undefined, session]).toContainEqual(sessions.find(({ id }) => id === session.id));
    });
  },
);
