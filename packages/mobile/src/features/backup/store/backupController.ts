import { createStore } from "zustand/vanilla";

import type { PickedFile } from "@/services/files/files";
import { classifyWriteError } from "@/services/storage/classifyWriteError";
import { getActiveMeditations, hasActiveMeditation } from "@/store/activeMeditations";
import { type AppRuntime, defineRuntimeSingleton } from "@/store/appRuntime";

import { BackupError } from "../lib/backupError";
import { getPreferencesToRestore, type ImportPreview } from "../lib/importPreview";
import type { ParseChoices } from "../lib/parsedFile";
import { deleteAllRecords } from "./deleteAllRecords";
import type { ExportFormat } from "./fileOperations";
import { createImportTransaction, type ImportTransaction } from "./importTransaction";

export type BackupState = {
  /** From 0 to 1 while an operation runs, and null otherwise. */
  progress: number | null;
  error: BackupError | null;
  /** Set if the last operation was an export that is known to have been saved. */
  savedFileName: string | null;
  preview: ImportPreview | null;
  /** The import that can be undone. */
  lastImport: ImportTransaction | null;
};

function createBackupController(runtime: AppRuntime) {
  const store = createStore<BackupState>(() => ({
    progress: null,
    error: null,
    savedFileName: null,
    preview: null,
    lastImport: null,
  }));

  function setProgress(fraction: number): void {
    const progress = Math.floor(fraction * 100) / 100;
    if (progress !== store.getState().progress) store.setState({ progress });
  }

  /** Resolves to false if `operation` fails, or if another one is running. */
  async function runOperation(operation: () => Promise<void>): Promise<boolean> {
    if (store.getState().progress !== null) return false;
    store.setState({ progress: 0, error: null, savedFileName: null });
    try {
      await operation();
      return true;
    } catch (cause) {
      const error =
        cause instanceof BackupError ? cause : new BackupError(classifyWriteError(cause));
      store.setState({ error });
      return false;
    } finally {
      store.setState({ progress: null });
    }
  }

  function exportFile(format: ExportFormat): Promise<boolean> {
    return runOperation(async () => {
      const { buildExportFile } = await import("./fileOperations");
      const { isComplete, ...file } = await buildExportFile(runtime, format, setProgress);
      const outcome = await runtime.services.files.saveTextFile(file);
      if (outcome === "cancelled") return;
      if (!isComplete) throw new BackupError("incompleteExport");
      if (outcome === "saved") store.setState({ savedFileName: file.name });
    });
  }

  function previewFile(file: PickedFile, choices: ParseChoices = {}): Promise<boolean> {
    return runOperation(async () => {
      const { buildImportPreview } = await import("./fileOperations");
      store.setState({ preview: await buildImportPreview(runtime, file, choices, setProgress) });
    });
  }

  async function pickFile(): Promise<void> {
    if (store.getState().progress !== null) return;
    try {
      // There is no type filter, because mail and cloud apps label CSV and JSON files inconsistently.
      const file = await runtime.services.files.pickFile();
      if (file) await previewFile(file);
    } catch {
      store.setState({ error: new BackupError("fileUnreadable"), savedFileName: null });
    }
  }

  function setShouldRestorePreferences(shouldRestorePreferences: boolean): void {
    store.setState(({ preview }) => ({
      preview: preview && { ...preview, shouldRestorePreferences },
    }));
  }

  async function confirmImport(): Promise<boolean> {
    const { preview } = store.getState();
    if (!preview) return false;
    return runOperation(async () => {
      const preferences = getPreferencesToRestore(preview);
      const transaction = createImportTransaction(runtime, preview.newRecords, preferences);
      await transaction.commit(setProgress);
      store.setState({ preview: null, lastImport: transaction });
    });
  }

  function undoImport(): Promise<boolean> {
    return runOperation(async () => {
      await store.getState().lastImport?.undo(setProgress);
      store.setState({ lastImport: null });
    });
  }

  function resetRecords(): Promise<boolean> {
    return runOperation(async () => {
      // A meditation in progress would be logged after the reset.
      const isMeditating = hasActiveMeditation(getActiveMeditations(runtime).getState());
      if (isMeditating) throw new BackupError("meditating");
      store.setState({ preview: null, lastImport: null });
      await deleteAllRecords(runtime);
    });
  }

  return {
    store,
    exportFile,
    pickFile,
    previewFile,
    setShouldRestorePreferences,
    confirmImport,
    undoImport,
    resetRecords,
    clearPreviewAndStatus: () =>
      store.setState({ preview: null, error: null, savedFileName: null }),
  };
}

export const getBackupController = defineRuntimeSingleton(createBackupController);
