export type TextFile = { name: string; mimeType: string; text: string };

/** Nothing is read until a read function is called, so check `sizeBytes` first. */
export type PickedFile = {
  name: string;
  sizeBytes: number;
  /** Temporary: a cache file on a phone, an object URL in a browser. */
  uri: string;
  /** Decodes the file as UTF-8, with U+FFFD for each invalid sequence. */
  readText: () => Promise<string>;
};

/** A share sheet or a download does not report whether the file was saved, hence "unknown". */
export type SaveOutcome = "saved" | "cancelled" | "unknown";

export type Files = {
  /** Asks for a directory on Android, opens the share sheet on iOS and downloads in a browser. */
  saveTextFile: (file: TextFile) => Promise<SaveOutcome>;
  /** Offers every type if `mimeTypes` is omitted. Resolves to null if the user cancels. */
  pickFile: (mimeTypes?: string[]) => Promise<PickedFile | null>;
};
