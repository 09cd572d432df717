import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import * as v from "valibot";

import { listExcerpts } from "../../src/lib/texts/listExcerpts";
import { type CatalogueEntry, type TextItem, textItemSchema } from "../../src/lib/texts/textItem";

export const TEXTS_DIRECTORY = fileURLToPath(new URL("../../assets/texts", import.meta.url));

export function listSubdirectories(directory: string): string[] {
  const entries = readdirSync(directory, { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory()).map(({ name }) => name);
}

function readTextItem(filePath: string): TextItem {
  const schema = v.pipe(v.string(), v.parseJson(), textItemSchema);
  const result = v.safeParse(schema, new TextDecoder().decode(readFileSync(filePath)));
  if (!result.success) throw new Error(`${filePath} is invalid:\n${v.summarize(result.issues)}`);
  const expectedPath = path.join(result.output.collectionId, `${result.output.id}.json`);
  if (!filePath.endsWith(expectedPath)) {
    throw new Error(`${filePath} must be at ${expectedPath} to match its collectionId and id`);
  }
  return result.output;
}

/** Reads and validates every text in one language's directory. */
export function readTextItems(languageDirectory: string): TextItem[] {
  return listSubdirectories(languageDirectory)
    .map((name) => path.join(languageDirectory, name))
    .flatMap((directory) => readdirSync(directory).map((name) => path.join(directory, name)))
    .filter((filePath) => filePath.endsWith(".json"))
    .sort()
    .map(readTextItem);
}

export function buildCatalogue(languageDirectory: string): CatalogueEntry[] {
  return readTextItems(languageDirectory).map(
    ({ introduction, translationNote, body, ...metadata }) => ({
      ...metadata,
      language: path.basename(languageDirectory),
      firstNumber: Math.min(...body.map(({ number }) => number)),
      lastNumber: Math.max(...body.map(({ number }) => number)),
      excerptCount: listExcerpts(body).length,
    }),
  );
}
