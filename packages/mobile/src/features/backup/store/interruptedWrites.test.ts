import { describe, expect, test } from "vitest";

import { sumSessionsByDate } from "@/lib/practice/practiceTotals";

import { buildPickedFile, createBackupDevice } from "../../../../test/fakes/backupDevice";
import { buildSession } from "../../../../test/fakes/buildSession";
import { createFakeStorage } from "../../../../test/fakes/fakeStorage";
import { createSampleDevice } from "../../../../test/fixtures/createSampleDevice";
import { readFixture } from "../../../../test/fixtures/readFixture";
import { SAMPLE_RECORDS } from "../../../../test/fixtures/sampleRecords";
import { EMPTY_RECORDS, RECORD_KINDS, type Records } from "../lib/records";

type Device = ReturnType<typeof createBackupDevice>;
type Operation = (device: Device) => Promise<unknown>;

const SAMPLE_RECORD_COUNT = listRecords(SAMPLE_RECORDS).length;

/** Has other ids and values than the sample, in the same months and documents. */
const OTHER_BACKUP_TEXT = readFixture("backup-v1.json")
  .replace(/"[\da-f]{8}-/g, '"ffffffff-')
  .replaceAll(":00.000Z", ":01.000Z")
  .replace('"Evening"', '"Dawn"')
  .replace('"dhp-01"', '"dhp-02"')
  .replace('"dark"', '"light"');

const saveSession: Operation = ({ runtime }) =>
  runtime.recorder.commitSession(buildSession({ localDate: "2025-03-14" }));
const resetRecords: Operation = ({ controller }) => controller.resetRecords();
const importBackup: Operation = async ({ controller }) => {
  await controller.previewFile(buildPickedFile(OTHER_BACKUP_TEXT));
  controller.setShouldRestorePreferences(true);
  await controller.confirmImport();
};

/** Interrupts `operation` at each of its writes in turn, and returns each device after a restart. */
async function interruptEachWrite(
  operation: Operation,
  fault: "failure" | "kill",
): Promise<Device[]> {
  const restartedDevices: Device[] = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const device = createSampleDevice();
    let writeCount = 0;
    const killed = new Promise<void>((notifyKill) => {
      device.storage.interceptors.beforeWrite = () => {
        if (writeCount++ !== faultIndex) return undefined;
        if (fault === "failure") throw new Error("disk I/O error");
        notifyKill();
        return new Promise(() => undefined);
      };
    });
    await Promise.race([operation(device), killed]);
    if (writeCount <= faultIndex) break;
    restartedDevices.push(createBackupDevice(createFakeStorage(new Map(device.storage.entries))));
  }
  expect(restartedDevices.length).toBeGreaterThan(3);
  return restartedDevices;
}

function listRecords(records: Records): unknown[] {
  return RECORD_KINDS.flatMap<unknown>((kind) => records[kind]);
}

describe.each(["failure", "kill"] as const)("a %s at any write", (fault) => {
  test.each(Object.entries({ saveSession, importBackup }))(
    "of %s keeps every earlier record",
    async (_, operation) => {
      for (const device of await interruptEachWrite(operation, fault)) {
        expect(listRecords(await device.readRecords())).toEqual(
          expect.arrayContaining(listRecords(SAMPLE_RECORDS)),
        );
      }
    },
  );

  test.each(Object.entries({ saveSession, importBackup, resetRecords }))(
    "of %s leaves totals that match the sessions",
    async (_, operation) => {
      for (const { runtime, readRecords } of await interruptEachWrite(operation, fault)) {
        await runtime.practiceLog.loadTotals();
        const expectedTotals = sumSessionsByDate((await readRecords()).sessions);
        expect(runtime.practiceLog.store.getState().totalsByDate).toEqual(expectedTotals);
      }
    },
  );

  test("of an import is completed by importing again", async () => {
    for (const device of await interruptEachWrite(importBackup, fault)) {
      await importBackup(device);
      expect(listRecords(await device.readRecords())).toHaveLength(2 * SAMPLE_RECORD_COUNT);
    }
  });

  test("of a reset leaves the remaining records intact", async () => {
    for (const device of await interruptEachWrite(resetRecords, fault)) {
      expect(listRecords(SAMPLE_RECORDS)).toEqual(
        expect.arrayContaining(listRecords(await device.readRecords())),
      );
    }
  });

  test("of a reset is completed by resetting again", async () => {
    for (const device of await interruptEachWrite(resetRecords, fault)) {
      await resetRecords(device);
      expect(await device.readRecords()).toEqual(EMPTY_RECORDS);
    }
  });
});

test("a failure at any write of an import adds all of its records or none", async () => {
  for (const device of await interruptEachWrite(importBackup, "failure")) {
    const addedCount = listRecords(await device.readRecords()).length - SAMPLE_RECORD_COUNT;
    expect([0, SAMPLE_RECORD_COUNT]).toContain(addedCount);
  }
});
