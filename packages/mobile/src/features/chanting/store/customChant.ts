import * as v from "valibot";
import { createStore } from "zustand/vanilla";

import type { PickedFile } from "@/services/files/files";
import { type AppRuntime, defineRuntimeSingleton } from "@/store/appRuntime";
import type { DocumentDefinition } from "@/store/storedDocument";

export const MAX_FILE_MEGABYTES = 200;

const fileRecordSchema = v.nullable(v.object({ displayName: v.string(), storedName: v.string() }));
type FileRecord = v.InferOutput<typeof fileRecordSchema>;

const CUSTOM_CHANT_DOCUMENT: DocumentDefinition<FileRecord> = {
  keyPrefix: "custom-chant/v1",
  schema: fileRecordSchema,
  defaultValue: null,
};

type CustomChantError = "tooLarge" | "unplayable" | "fileMissing" | "saveFailed";

type CustomChantState = {
  /** null selects the built-in chant. */
  file: { displayName: string; uri: string } | null;
  isLoaded: boolean;
  isImporting: boolean;
  error: CustomChantError | null;
};

function createCustomChant({ services, getDocument }: AppRuntime) {
  const { audio, files, fileStore, createId } = services;
  const document = getDocument(CUSTOM_CHANT_DOCUMENT);
  const store = createStore<CustomChantState>(() => ({
    file: null,
    isLoaded: false,
    isImporting: false,
    error: null,
  }));

  async function loadFile(): Promise<void> {
    await document.synchronize();
    const record = document.getValue();
    const uri = record && (await fileStore.getFileUri(record.storedName).catch(() => null));
    store.setState({
      file: record && uri ? { displayName: record.displayName, uri } : null,
      error: record && !uri ? "fileMissing" : null,
      isLoaded: true,
    });
  }

  async function replaceRecord(record: FileRecord): Promise<void> {
    const previousRecord = document.getValue();
    const isStored = await document.update(() => record);
    await loadFile();
    if (isStored && previousRecord) await fileStore.deleteFile(previousRecord.storedName);
  }

  async function importFile({
    name,
    sizeBytes,
    uri,
  }: PickedFile): Promise<CustomChantError | null> {
    if (sizeBytes > MAX_FILE_MEGABYTES * 1_000_000) return "tooLarge";
    if (!(await audio.canPlayFile(uri))) return "unplayable";
    // iOS selects the decoder by the file's extension.
    const storedName = `chant-${createId()}${/\.\w+$/.exec(name)?.[0] ?? ""}`;
    await fileStore.saveFile(storedName, uri);
    await replaceRecord({ displayName: name, storedName });
    return null;
  }

  /** A rejected file leaves the current chant selected. */
  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await files.pickFile(["audio/*"]);
      if (!pickedFile) return;
      store.setState({ isImporting: true, error: null });
      store.setState({ error: await importFile(pickedFile), isImporting: false });
    } catch {
      store.setState({ error: "saveFailed", isImporting: false });
    }
  }

  return { store, loadFile, chooseFile, selectBuiltIn: () => replaceRecord(null) };
}

export const getCustomChant = defineRuntimeSingleton(createCustomChant);
