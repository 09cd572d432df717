import { describe, expect, test } from "vitest";

import { limitRowSize } from "@/services/storage/limitRowSize";
import { encodeSession } from "@/store/practice-log/sessionRows";

import { createAndroidStorage } from "../../../../test/fakes/androidStorage";
import { createBackupDevice } from "../../../../test/fakes/backupDevice";
import { buildSession } from "../../../../test/fakes/buildSession";
import { readFixture } from "../../../../test/fixtures/readFixture";
import { SAMPLE_RECORDS } from "../../../../test/fixtures/sampleRecords";
import { LIST_KINDS, type ListKind } from "../lib/records";

const RECORD_COUNT = 25_000;
const MAX_LENGTH_IDS = Array.from({ length: RECORD_COUNT }, (_, index) =>
  `${index}`.padEnd(80, "x"),
);

function createAndroidDevice() {
  const storage = createAndroidStorage();
  return createBackupDevice({ ...storage, ...limitRowSize(storage) });
}

function buildBackupText(overrides: object): string {
  return JSON.stringify({ ...JSON.parse(readFixture("backup-v1.json")), ...overrides });
}

function buildOversizedList(kind: ListKind) {
  return MAX_LENGTH_IDS.map((id) => ({ ...SAMPLE_RECORDS[kind][0], id }));
}

describe("a restore that exceeds Android's row limit", () => {
  test.each(LIST_KINDS)("with its %s leaves the stored records readable", async (kind) => {
    const device = createAndroidDevice();
    await device.importText(buildBackupText({}));
    await device.importText(buildBackupText({ [kind]: buildOversizedList(kind) }));
    expect(await createBackupDevice(device.storage).readRecords()).toEqual(SAMPLE_RECORDS);
  });

  test("with a setting reports that storage is full", async () => {
    const device = createAndroidDevice();
    await device.importText(buildBackupText({ settings: { verseSourceId: "禪".repeat(800_000) } }));
    expect(device.getState().error?.kind).toBe("full");
  });

  test("with its daily totals still loads them", async () => {
    const device = createAndroidDevice();
    const sessions = MAX_LENGTH_IDS.map((phraseId) => encodeSession(buildSession({ phraseId })));
    await device.importText(buildBackupText({ sessions }));

    const { practiceLog } = createBackupDevice(device.storage).runtime;
    await practiceLog.loadTotals();
    const totals = practiceLog.store.getState().totalsByDate?.["2027-01-08"];
    expect(totals?.byType.mala?.sessionCount).toBe(RECORD_COUNT);
  });
});

test("a restore skips a phrase whose id is too long for a session", async () => {
  const device = createBackupDevice();
  const customPhrases = [{ id: "x".repeat(81), text: "Buddho" }];
  await device.importText(buildBackupText({ customPhrases }));
  expect((await device.readRecords()).customPhrases).toEqual([]);
});
