/** Keeps copies of the user's files across restarts. */
export type FileStore = {
  /** Takes ownership of the temporary file at `sourceUri`. */
  saveFile: (name: string, sourceUri: string) => Promise<void>;
  /** Resolves to null if the file is missing. The URI is valid only until the app exits. */
  getFileUri: (name: string) => Promise<string | null>;
  deleteFile: (name: string) => Promise<void>;
};
