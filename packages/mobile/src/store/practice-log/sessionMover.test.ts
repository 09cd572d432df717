import { expect, test } from "vitest";

import { buildSession } from "../../../test/fakes/buildSession";
import { createFakeStorage } from "../../../test/fakes/fakeStorage";
import { readLogAfterRestart } from "../../../test/fakes/readLogAfterRestart";
import { createTestRuntime } from "../../../test/fakes/testRuntime";

const ORIGINAL = buildSession({ localDate: "2027-01-01" });
const EDITED = { ...ORIGINAL, localDate: "2026-12-31" };

async function editUntilCrash(writeLimit: number) {
  const storage = createFakeStorage();
  const { recorder } = createTestRuntime({ storage });
  await recorder.commitSession(ORIGINAL);
  let writeCount = 0;
  storage.interceptors.beforeWrite = () =>
    writeCount++ >= writeLimit && Promise.reject(new Error("killed"));
  await recorder.replaceSession(ORIGINAL, EDITED).catch(() => undefined);
  return storage;
}

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  "a move to another month that is killed after write %i leaves one copy",
  async (writeLimit) => {
    const sessions = await readLogAfterRestart(await editUntilCrash(writeLimit));
    expect([[ORIGINAL], [EDITED]]).toContainEqual(sessions);
  },
);

test("a completed move leaves only the new month's keys", async () => {
  const { entries } = await editUntilCrash(Infinity);
  expect([...entries.keys()]).toEqual(["log/v1/2026-12/0", "days/v1/2026-12"]);
});
