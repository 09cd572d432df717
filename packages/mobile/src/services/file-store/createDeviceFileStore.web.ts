import { createStore, del, get, set } from "idb-keyval";

import type { FileStore } from "./fileStore";

export function createDeviceFileStore(): FileStore {
  const store = createStore("pinegate-files", "files");
  return {
    async saveFile(name, sourceUri) {
      const response = await fetch(sourceUri);
      await set(name, await response.blob(), store);
      URL.revokeObjectURL(sourceUri);
    },
    async getFileUri(name) {
      const blob = await get<Blob>(name, store);
      return blob ? URL.createObjectURL(blob) : null;
    },
    deleteFile: (name) => del(name, store),
  };
}
