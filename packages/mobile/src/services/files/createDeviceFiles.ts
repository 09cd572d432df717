import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Files } from "./files";

export function createDeviceFiles(): Files {
  return {
    saveTextFile: async ({ name, mimeType, text }) => {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      await file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
    pickFile: async (mimeTypes) => {
      const { assets } = await getDocumentAsync({ type: mimeTypes });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        sizeBytes: file.size,
        uri: asset.uri,
        // On iOS, `file.text()` rejects invalid UTF-8 instead of substituting U+FFFD.
        readText: async () => new TextDecoder().decode(await file.bytes()),
      };
    },
  };
}
