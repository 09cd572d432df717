import { fromDayNumber } from "@pinegate/calendar/civilDate";
import * as fc from "fast-check";
import { describe, expect, test, vi } from "vitest";

import { BUNDLED_PHRASE_IDS } from "@/lib/phrases/bundledPhrases";
import {
  isCountedType,
  PRACTICE_TYPES,
  type PracticeSession,
} from "@/lib/practice/practiceSession";

import { buildPickedFile, createBackupDevice, sortById } from "../../../../test/fakes/backupDevice";
import { createSampleDevice } from "../../../../test/fixtures/createSampleDevice";
import { readFixture, readStorageFixture } from "../../../../test/fixtures/readFixture";
import {
  SAMPLE_RECORDS,
  SAMPLE_REMINDER_SETTINGS,
  SAMPLE_SETTINGS,
} from "../../../../test/fixtures/sampleRecords";
import { MAX_FILE_BYTES } from "../lib/parsedFile";
import { readSnapshot } from "./readSnapshot";

const SEED = 108;
const BACKUP_TEXT = readFixture("backup-v1.json");

const noteArbitrary = fc
  .oneof(
    fc.string({ unit: "grapheme" }),
    fc.string({ unit: fc.constantFrom(..."=+-@'\",;\n\t 07/a") }),
  )
  .map((text) => text.trim() || null);

const sessionArbitrary = fc
  .record({
    id: fc.uuid(),
    type: fc.constantFrom(...PRACTICE_TYPES),
    startMs: fc.integer({ min: 0, max: Date.UTC(2100, 0) }),
    pausedMs: fc.nat(3_600_000),
    localDate: fc.nat(47_000).map(fromDayNumber),
    count: fc.nat(1_000_000),
    goal: fc.option(fc.constantFrom(21, 108, 1080)),
    durationSec: fc.nat(200_000),
    phraseId: fc.option(fc.constantFrom(...BUNDLED_PHRASE_IDS)),
    note: noteArbitrary,
  })
  .map(({ startMs, pausedMs, ...fields }): PracticeSession => ({
    ...fields,
    count: isCountedType(fields.type) ? fields.count : null,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + pausedMs + fields.durationSec * 1000).toISOString(),
  }));

describe("version 1 formats open whole", () => {
  const expectedSnapshot = {
    records: SAMPLE_RECORDS,
    preferences: { settings: SAMPLE_SETTINGS, reminderSettings: SAMPLE_REMINDER_SETTINGS },
  };

  test("the database", async () => {
    expect(await readSnapshot(createSampleDevice().runtime)).toMatchObject(expectedSnapshot);
  });

  test("the backup", async () => {
    const device = createBackupDevice();
    await device.importText(BACKUP_TEXT);
    expect(await readSnapshot(device.runtime)).toMatchObject(expectedSnapshot);
  });

  test("the CSV file", async () => {
    const device = createBackupDevice();
    await device.importText(readFixture("log-v1.csv"));
    const { sessions, customPhrases } = SAMPLE_RECORDS;
    expect(await device.readRecords()).toMatchObject({ sessions, customPhrases });
  });
});

test.each(["backup", "csv"] as const)(
  "a %s export imports as the same sessions in another time zone",
  async (format) => {
    const sessionsArbitrary = fc.uniqueArray(sessionArbitrary, { selector: ({ id }) => id });
    const property = fc.asyncProperty(sessionsArbitrary, async (sessions) => {
      const source = createBackupDevice();
      const target = createBackupDevice();
      await source.runtime.practiceLog.saveSessions(sessions);
      vi.stubEnv("TZ", "America/St_Johns");
      const text = await source.exportText(format);
      vi.stubEnv("TZ", "Asia/Kathmandu");
      await target.importText(text);
      expect((await target.readRecords()).sessions).toEqual(sortById(sessions));
    });
    await fc.assert(property, { seed: SEED });
  },
);

test("a backup carries every kind of record", async () => {
  const target = createBackupDevice();
  await target.importText(await createSampleDevice().exportText("backup"));
  expect(await target.readRecords()).toEqual(SAMPLE_RECORDS);
});

test("a backup omits the entitlement", async () => {
  const device = createSampleDevice();
  const expectedText = await device.exportText("backup");
  await device.storage.setItem("entitlement/v1/0", '{"status":"active"}');
  expect(await device.exportText("backup")).toBe(expectedText);
});

test("a CSV export escapes a note that starts like a formula", async () => {
  expect(await createSampleDevice().exportText("csv")).toContain(`,"'=calm`);
});

test.each([
  ["a newer backup", '{"format":"pinegate-backup","version":2,"sessions":{}}', "newerVersion"],
  ["half a backup", BACKUP_TEXT.slice(0, BACKUP_TEXT.length / 2), "truncated"],
  ["the start of a backup", '{"format":"pine', "truncated"],
  ["an empty file", "", "truncated"],
  ["a CSV file cut inside a quoted cell", readFixture("log-v1.csv").slice(0, -10), "truncated"],
  ["a CSV file cut inside a row", readFixture("insight-timer.csv").slice(0, -10), "truncated"],
  ["other JSON", '{"version":1,"sessions":[]}', "unrelated"],
  ["another CSV file", "Date,Amount\n2025-03-14,12.50\n", "unrelated"],
  ["an image", "\ufffdPNG\r\n\u001a\n\0\0", "unrelated"],
])("%s is rejected with its own error", async (_, text, expectedKind) => {
  const device = createSampleDevice();
  await device.importText(text);
  expect(device.getState().error?.kind).toBe(expectedKind);
  expect(device.storage.entries).toEqual(readStorageFixture("storage-v1.json"));
});

test("a file over the size limit is rejected without being read", async () => {
  const device = createBackupDevice();
  const readText = vi.fn();
  await device.controller.previewFile({
    ...buildPickedFile(""),
    sizeBytes: MAX_FILE_BYTES + 1,
    readText,
  });
  expect(device.getState().error?.kind).toBe("tooLarge");
  expect(readText).not.toHaveBeenCalled();
});

test.each(["backup-v1.json", "log-v1.csv", "insight-timer.csv", "meditation-assistant.csv"])(
  "a damaged %s gives a preview or a file error, and changes nothing",
  async (name) => {
    const text = readFixture(name);
    const damagedTextArbitrary = fc
      .tuple(fc.nat(text.length), fc.oneof(fc.nat(5), fc.nat(text.length)), noteArbitrary)
      .map(
        ([index, deleteCount, inserted]) =>
          text.slice(0, index) + (inserted ?? "") + text.slice(index + deleteCount),
      );
    const device = createSampleDevice();
    const property = fc.asyncProperty(damagedTextArbitrary, async (damagedText) => {
      await device.controller.previewFile(buildPickedFile(damagedText));
      expect([undefined, "truncated", "unrelated", "newerVersion"]).toContain(
        device.getState().error?.kind,
      );
    });
    await fc.assert(property, { seed: SEED, numRuns: 300 });
    expect(device.storage.entries).toEqual(readStorageFixture("storage-v1.json"));
  },
);
