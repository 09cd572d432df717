import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import type { TextFiles } from "@/services/text-files/textFiles";

import { TEXTS_DIRECTORY } from "../../scripts/texts/buildCatalogue";

/** Reads the real texts and, like the bundler, parses each once. `extraFiles` adds files by path. */
export function createFakeTextFiles(
  extraFiles: Record<string, unknown> = {},
  directory = TEXTS_DIRECTORY,
) {
  const parsedFiles = { ...extraFiles };
  const loadedPaths: string[] = [];
  const files: TextFiles = {
    hasFile: (filePath) => filePath in parsedFiles || existsSync(path.join(directory, filePath)),
    loadJson: async (filePath) => {
      loadedPaths.push(filePath);
      parsedFiles[filePath] ??= JSON.parse(readFileSync(path.join(directory, filePath), "utf8"));
      return parsedFiles[filePath];
    },
  };
  return { ...files, loadedPaths };
}
