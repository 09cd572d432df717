import { describe, expect, test } from "vitest";

import { MAX_NOTE_LENGTH } from "@/lib/practice/practiceSession";

import { createAndroidStorage } from "../../../../test/fakes/androidStorage";
import { buildPickedFile, createBackupDevice } from "../../../../test/fakes/backupDevice";
import { buildInsightTimerCsv } from "../../../../test/fakes/buildInsightTimerCsv";
import { buildSession } from "../../../../test/fakes/buildSession";
import { createSampleDevice } from "../../../../test/fixtures/createSampleDevice";
import { readFixture } from "../../../../test/fixtures/readFixture";
import { SAMPLE_RECORDS } from "../../../../test/fixtures/sampleRecords";

const MARCH_SHARD_KEY = "log/v1/2025-03/0";

function createDeviceWithUnreadableShard() {
  const device = createSampleDevice();
  device.storage.interceptors.beforeRead = (key) => {
    if (key === MARCH_SHARD_KEY) throw new Error("disk I/O error");
  };
  return device;
}

/** Each takes 60 kB of storage. */
function buildLongSessions(sessionCount: number) {
  const note = "禪".repeat(MAX_NOTE_LENGTH);
  return Array.from({ length: sessionCount }, () => buildSession({ note }));
}

describe("within Android's limits", () => {
  test("50,000 imported sessions survive a restart", async () => {
    const storage = createAndroidStorage();
    await createBackupDevice(storage).importText(buildInsightTimerCsv(50_000, 60));
    const { sessions } = await createBackupDevice(storage).runtime.practiceLog.readAllSessions();
    expect(sessions.length).toBe(50_000);
  });

  test("an import that fills the database is reported", async () => {
    const device = createBackupDevice(createAndroidStorage(100_000));
    await device.importText(readFixture("backup-v1.json"));
    await device.importText(buildInsightTimerCsv(1000, 700));
    expect(device.getState().error?.kind).toBe("full");
  });

  test("an import that fills the database is rolled back", async () => {
    const device = createBackupDevice(createAndroidStorage(100_000));
    await device.importText(readFixture("backup-v1.json"));
    await device.importText(buildInsightTimerCsv(1000, 700));
    expect(await device.readRecords()).toEqual(SAMPLE_RECORDS);
  });

  test("the backup of a full database restores on another device", async () => {
    const source = createBackupDevice(createAndroidStorage());
    const target = createBackupDevice(createAndroidStorage());
    await expect(source.runtime.practiceLog.saveSessions(buildLongSessions(1200))).rejects.toThrow(
      "SQLITE_FULL",
    );
    expect(await target.importText(await source.exportText("backup"))).toBe(true);
    expect(target.getState().lastImport?.records.sessions.length).toBe(
      (await source.readRecords()).sessions.length,
    );
  });
});

test("storage without a quota rejects an import that would make its backup too large", async () => {
  const device = createBackupDevice();
  await device.runtime.practiceLog.saveSessions(buildLongSessions(1115));
  await device.importText(buildInsightTimerCsv(1000));
  expect(device.getState().error?.kind).toBe("full");
});

describe("with an unreadable shard", () => {
  test("an import is rejected", async () => {
    const device = createDeviceWithUnreadableShard();
    await device.importText(readFixture("insight-timer.csv"));
    expect(device.getState().error?.kind).toBe("storageUnreadable");
  });

  test("an import writes nothing", async () => {
    const device = createDeviceWithUnreadableShard();
    await device.importText(readFixture("insight-timer.csv"));
    expect(device.storage.entries).toEqual(createSampleDevice().storage.entries);
  });

  test("saving a backup reports that it is incomplete", async () => {
    const device = createDeviceWithUnreadableShard();
    await device.exportText("backup");
    expect(device.getState().error?.kind).toBe("incompleteExport");
  });

  test("cancelling a backup reports no error", async () => {
    const device = createDeviceWithUnreadableShard();
    device.runtime.services.files.saveTextFile = async () => "cancelled";
    await device.controller.exportFile("backup");
    expect(device.getState().error).toBeNull();
  });

  test("the backup has the readable sessions and warns when it is restored", async () => {
    const text = await createDeviceWithUnreadableShard().exportText("backup");
    const target = createBackupDevice();
    await target.controller.previewFile(buildPickedFile(text));
    expect(target.getState().preview).toMatchObject({
      warning: "incomplete",
      summary: { dates: ["2025-02-28"] },
    });
  });
});

test("a restore recovers the sessions of a corrupt shard without overwriting it", async () => {
  const device = createSampleDevice();
  await device.storage.setItem(MARCH_SHARD_KEY, "[[");
  await device.importText(readFixture("backup-v1.json"));
  expect(await device.readRecords()).toEqual(SAMPLE_RECORDS);
  expect(device.storage.entries.get(MARCH_SHARD_KEY)).toBe("[[");
});
