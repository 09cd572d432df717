import { uniqueBy } from "../uniqueBy";
import type { Passage } from "./textItem";

// Shorter prose is a fragment of dialogue, such as "Yes, venerable sir."
const MIN_PROSE_LENGTH = 80;

/** One or more consecutive passages that can be read on their own. */
export type Excerpt = Pick<Passage, "kind" | "note" | "lines"> & {
  firstNumber: number;
  lastNumber: number;
};

function mergeContinuedPassages(body: Passage[]): Excerpt[] {
  const excerpts: Excerpt[] = [];
  body.forEach(({ number, kind, note, lines }, index) => {
    const previous = excerpts.at(-1);
    if (previous && body[index - 1]?.continuesInNext) {
      previous.lines = [...previous.lines, ...lines];
      previous.lastNumber = number;
    } else {
      excerpts.push({ kind, note, lines, firstNumber: number, lastNumber: number });
    }
  });
  return excerpts;
}

/** Lists the candidates for the verse of the day. A repeated refrain is listed once. */
export function listExcerpts(body: Passage[]): Excerpt[] {
  const distinct = uniqueBy(mergeContinuedPassages(body), ({ lines }) => lines.join(" "));
  const selfContained = distinct.filter(
    ({ kind, lines }) => kind === "verse" || lines.join(" ").length >= MIN_PROSE_LENGTH,
  );
  return selfContained.length > 0 ? selfContained : distinct;
}
