import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { Files, SaveOutcome, TextFile } from "./files";

// The error's `code` derives from a class name, which R8 can rename in a release build.
const PICKER_CANCELLED_MESSAGE = "picker was cancelled";

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (String(error).includes(PICKER_CANCELLED_MESSAGE)) return null;
    throw error;
  }
}

async function saveToPickedDirectory({ name, mimeType, text }: TextFile): Promise<SaveOutcome> {
  const directory = await pickDirectory();
  if (!directory) return "cancelled";
  await directory.createFile(name, mimeType).write(text);
  return "saved";
}

async function shareTextFile({ name, mimeType, text }: TextFile): Promise<SaveOutcome> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
  return "unknown";
}

export function createDeviceFiles(): Files {
  return {
    // Android's share sheet has no built-in action that saves to the device.
    saveTextFile: Platform.OS === "android" ? saveToPickedDirectory : shareTextFile,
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
