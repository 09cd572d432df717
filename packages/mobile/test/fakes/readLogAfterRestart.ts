import { createFakeStorage } from "./fakeStorage";
import { createTestRuntime } from "./testRuntime";

/** Returns the sessions that the next launch would log if the process were killed now. */
export async function readLogAfterRestart({ entries }: { entries: Map<string, string> }) {
  const { recorder, practiceLog } = createTestRuntime({
    storage: createFakeStorage(new Map(entries)),
  });
  await recorder.recoverDrafts();
  const { sessions } = await practiceLog.readAllSessions();
  return sessions.sort((left, right) => left.startedAt.localeCompare(right.startedAt));
}
