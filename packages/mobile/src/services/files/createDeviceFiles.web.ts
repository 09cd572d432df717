import { getDocumentAsync } from "expo-document-picker";

import type { Files } from "./files";

/** Safari reads the object URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export function createDeviceFiles(): Files {
  return {
    saveTextFile: async ({ name, mimeType, text }) => {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
      return "unknown";
    },
    pickFile: async (mimeTypes) => {
      // With the default `base64: true` the picker reads the whole file.
      const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
      const asset = assets?.[0];
      if (!asset?.file) return null;
      const { name, uri, file } = asset;
      return { name, sizeBytes: file.size, uri, readText: () => file.text() };
    },
  };
}
