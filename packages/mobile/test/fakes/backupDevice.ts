import type { Records } from "@/features/backup/lib/records";
import { getBackupController } from "@/features/backup/store/backupController";
import type { ExportFormat } from "@/features/backup/store/fileOperations";
import { readSnapshot } from "@/features/backup/store/readSnapshot";
import type { PickedFile } from "@/services/files/files";

import { createFakeStorage } from "./fakeStorage";
import { createTestRuntime } from "./testRuntime";

export function buildPickedFile(text: string): PickedFile {
  return {
    name: "file",
    uri: "file",
    sizeBytes: Buffer.byteLength(text),
    readText: async () => text,
  };
}

export function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...items].sort((left, right) => (left.id < right.id ? -1 : 1));
}

/** A running app with its backup controller. Reusing `storage` simulates a restart. */
export function createBackupDevice(storage = createFakeStorage()) {
  let savedText = "";
  const runtime = createTestRuntime({
    storage,
    files: {
      pickFile: async () => null,
      async saveTextFile({ text }) {
        savedText = text;
        return "saved";
      },
    },
  });
  const controller = getBackupController(runtime);

  async function importText(text: string): Promise<boolean> {
    return (await controller.previewFile(buildPickedFile(text))) && controller.confirmImport();
  }

  async function exportText(format: ExportFormat): Promise<string> {
    await controller.exportFile(format);
    return savedText;
  }

  async function readRecords(): Promise<Records> {
    const { records } = await readSnapshot(runtime);
    return { ...records, sessions: sortById(records.sessions) };
  }

  return {
    storage,
    runtime,
    controller,
    getState: controller.store.getState,
    importText,
    exportText,
    readRecords,
  };
}
