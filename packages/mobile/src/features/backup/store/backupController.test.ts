import { expect, test, vi } from "vitest";

import { BOOKMARKS_DOCUMENT } from "@/store/bookmarks";

import { buildPickedFile, createBackupDevice } from "../../../../test/fakes/backupDevice";
import { buildInsightTimerCsv } from "../../../../test/fakes/buildInsightTimerCsv";
import { buildSession } from "../../../../test/fakes/buildSession";
import { readFixture } from "../../../../test/fixtures/readFixture";
import { SAMPLE_RECORDS } from "../../../../test/fixtures/sampleRecords";

const BACKUP_TEXT = readFixture("backup-v1.json");
const SAMPLE_SESSION = SAMPLE_RECORDS.sessions[0]!;

test("a preview writes nothing", async () => {
  const device = createBackupDevice();
  await device.controller.previewFile(buildPickedFile(BACKUP_TEXT));
  expect(device.getState().preview?.newRecords).toEqual(SAMPLE_RECORDS);
  expect(device.storage.entries.size).toBe(0);
});

test.each(["backup-v1.json", "log-v1.csv", "insight-timer.csv", "meditation-assistant.csv"])(
  "importing %s again in another time zone adds nothing",
  async (name) => {
    const device = createBackupDevice();
    vi.stubEnv("TZ", "America/Los_Angeles");
    await device.importText(readFixture(name));
    const expectedRecords = await device.readRecords();
    vi.stubEnv("TZ", "Asia/Bangkok");
    expect(await device.importText(readFixture(name))).toBe(true);
    expect(await device.readRecords()).toEqual(expectedRecords);
  },
);

test.each([
  ["with", readFixture("log-v1.csv")],
  ["without", readFixture("log-v1.csv").replace(",ID", ",Ignored")],
])("a CSV file %s ids adds nothing to the backup of the same log", async (_, csvText) => {
  const device = createBackupDevice();
  await device.importText(BACKUP_TEXT);
  expect(await device.importText(csvText)).toBe(true);
  expect(await device.readRecords()).toEqual(SAMPLE_RECORDS);
});

test("a restore keeps the device's edit of a session", async () => {
  const device = createBackupDevice();
  const editedSession = { ...SAMPLE_SESSION, localDate: "2025-06-01", count: 21 };
  await device.runtime.practiceLog.saveSessions([editedSession]);
  await device.importText(BACKUP_TEXT);
  expect((await device.readRecords()).sessions).toEqual([
    editedSession,
    ...SAMPLE_RECORDS.sessions.slice(1),
  ]);
});

test("a restore does not bookmark a passage twice", async () => {
  const device = createBackupDevice();
  const bookmarks = SAMPLE_RECORDS.bookmarks.map((bookmark) => ({ ...bookmark, id: "local" }));
  await device.runtime.getDocument(BOOKMARKS_DOCUMENT).update(() => bookmarks);
  await device.importText(BACKUP_TEXT);
  expect((await device.readRecords()).bookmarks).toEqual(bookmarks);
});

test("a device with its own log keeps its settings by default", async () => {
  const device = createBackupDevice();
  await device.runtime.settings.update((settings) => ({ ...settings, hasOnboarded: true }));
  await device.runtime.practiceLog.saveSessions([buildSession()]);
  await device.importText(BACKUP_TEXT);
  expect(device.runtime.settings.getValue().theme).toBe("system");
});

test("undo removes only what the import added", async () => {
  const device = createBackupDevice();
  await device.runtime.practiceLog.saveSessions([SAMPLE_SESSION, buildSession()]);
  const expectedRecords = await device.readRecords();
  await device.importText(BACKUP_TEXT);
  await device.controller.undoImport();
  expect(await device.readRecords()).toEqual(expectedRecords);
});

test("undo removes an imported session that has moved to another month", async () => {
  const device = createBackupDevice();
  await device.importText(BACKUP_TEXT);
  await device.runtime.practiceLog.saveSessions([{ ...SAMPLE_SESSION, localDate: "2025-06-01" }]);
  await device.runtime.practiceLog.deleteSessions([SAMPLE_SESSION]);
  await device.controller.undoImport();
  expect((await device.readRecords()).sessions).toEqual([]);
});

test("undo keeps an imported phrase that a later session uses", async () => {
  const device = createBackupDevice();
  const { customPhrases } = SAMPLE_RECORDS;
  await device.importText(BACKUP_TEXT);
  await device.runtime.practiceLog.saveSessions([buildSession({ phraseId: customPhrases[0]!.id })]);
  await device.controller.undoImport();
  expect((await device.readRecords()).customPhrases).toEqual(customPhrases);
});

test("undo reverts the restored settings that have not changed since", async () => {
  const device = createBackupDevice();
  await device.importText(BACKUP_TEXT);
  await device.runtime.settings.update((settings) => ({ ...settings, dayEndHour: 4 }));
  await device.controller.undoImport();
  expect(device.runtime.settings.getValue()).toMatchObject({
    theme: "system",
    dayEndHour: 4,
    hasOnboarded: true,
  });
});

test("a second confirmation during an import is ignored", async () => {
  const { controller } = createBackupDevice();
  await controller.previewFile(buildPickedFile(BACKUP_TEXT));
  expect(await Promise.all([controller.confirmImport(), controller.confirmImport()])).toEqual([
    true,
    false,
  ]);
});

test("a saved backup is confirmed by its file name", async () => {
  const device = createBackupDevice();
  await device.controller.exportFile("backup");
  expect(device.getState().savedFileName).toMatch(/^pinegate-backup-.+\.json$/);
});

test.each(["cancelled", "unknown"] as const)(
  "a save whose outcome is %s shows neither a confirmation nor an error",
  async (outcome) => {
    const device = createBackupDevice();
    await device.controller.exportFile("csv");
    device.runtime.services.files.saveTextFile = async () => outcome;
    await device.controller.exportFile("backup");
    expect(device.getState()).toMatchObject({ savedFileName: null, error: null });
  },
);

test("progress rises in steps while a long file is read", async () => {
  const { controller } = createBackupDevice();
  const fractions: number[] = [];
  controller.store.subscribe(({ progress }) => progress !== null && fractions.push(progress));
  await controller.previewFile(buildPickedFile(buildInsightTimerCsv(2000)));
  expect(new Set(fractions).size).toBeGreaterThan(10);
  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
});
