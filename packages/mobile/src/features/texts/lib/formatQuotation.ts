import { formatReference } from "@/lib/texts/formatReference";
import type { CatalogueEntry, Passage } from "@/lib/texts/textItem";

import { listOriginalLines, type ScriptOptions } from "./originalLines";

/** Returns the passage as the Reader shows it, followed by its reference. */
export function formatQuotation(entry: CatalogueEntry, passage: Passage, options: ScriptOptions) {
  const lines = passage.lines.flatMap((line, index) => [
    ...listOriginalLines(passage, index, options).map(({ text }) => text),
    line,
  ]);
  const body = lines.join(passage.kind === "verse" ? "\n" : "\n\n");
  const citation = `— ${formatReference(entry, passage.number)}`;
  return [passage.note, body, citation].filter(Boolean).join("\n\n");
}
