import { expect, test, vi } from "vitest";

import { buildSession } from "../../../test/fakes/buildSession";
import { createFakeStorage } from "../../../test/fakes/fakeStorage";
import { createTestRuntime } from "../../../test/fakes/testRuntime";

async function relaunchAndReadSessions({ entries }) {
  const { recorder, practiceLog } = createTestRuntime({ storage: createFakeStorage(entries) });
  await recorder.recoverDrafts();
  return (await practiceLog.readAllSessions()).sessions;
}

function createRecorder() {
  const storage = createFakeStorage();
  return { storage, session: buildSession({ count: 7 }), ...createTestRuntime({ storage }) };
}

test("a draft is logged once however often the app restarts", async () => {
  const { storage, recorder, session } = createRecorder();
  await recorder.saveDraft(session);
  await relaunchAndReadSessions(storage);
  expect(await relaunchAndReadSessions(storage)).toEqual([session]);
});

test.each([0, 1, 2, 3, 4, 5])(
  "a commit killed after write %i is logged once",
  async (writeLimit) => {
    const { storage, recorder, session } = createRecorder();
    await recorder.saveDraft(session);
    let writeCount = 0;
    storage.interceptors.beforeWrite = () =>
      writeCount++ >= writeLimit && Promise.reject(new Error("killed"));
    await recorder.commitSession(session);
    expect(await relaunchAndReadSessions(storage)).toEqual([session]);
  },
);

test("a deleted session's draft is not logged", async () => {
  const { storage, recorder, session } = createRecorder();
  await recorder.saveDraft(session);
  await recorder.deleteSession(session);
  expect(await relaunchAndReadSessions(storage)).toEqual([]);
});

test("recovery ignores the running process's own draft", async () => {
  const { recorder, practiceLog, session } = createRecorder();
  await recorder.saveDraft(session);
  await recorder.recoverDrafts();
  expect(await practiceLog.readMonth("2027-01")).toEqual([]);
});

test("a burst of drafts becomes one write of the latest count", async () => {
  const { storage, recorder, session } = createRecorder();
  storage.interceptors.beforeWrite = vi.fn();
  await Promise.all([1, 2, 3].map((count) => recorder.saveDraft({ ...session, count })));
  expect(storage.interceptors.beforeWrite).toHaveBeenCalledOnce();
  expect(await relaunchAndReadSessions(storage)).toMatchObject([{ count: 3 }]);
});

test("a failed commit is stored by a retry", async () => {
  const { storage, recorder, storageHealth, practiceLog, session } = createRecorder();
  storage.interceptors.beforeWrite = () => Promise.reject(new Error("I/O error"));
  expect(await recorder.commitSession(session)).toBe(false);
  storage.interceptors.beforeWrite = () => undefined;
  await storageHealth.retryFailures();
  expect(await practiceLog.readMonth("2027-01")).toEqual([session]);
});
