import type { FileStore } from "@/services/file-store/fileStore";

export function createFakeFileStore(): FileStore & { names: Set<string> } {
  const names = new Set<string>();
  return {
    names,
    saveFile: async (name) => void names.add(name),
    getFileUri: async (name) => (names.has(name) ? `documents/${name}` : null),
    deleteFile: async (name) => void names.delete(name),
  };
}
