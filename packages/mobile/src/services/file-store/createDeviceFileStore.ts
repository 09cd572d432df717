import { File, Paths } from "expo-file-system";

import type { FileStore } from "./fileStore";

export function createDeviceFileStore(): FileStore {
  return {
    saveFile: (name, sourceUri) => new File(sourceUri).move(new File(Paths.document, name)),
    async getFileUri(name) {
      const file = new File(Paths.document, name);
      return file.exists ? file.uri : null;
    },
    async deleteFile(name) {
      const file = new File(Paths.document, name);
      if (file.exists) file.delete();
    },
  };
}
