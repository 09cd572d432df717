import type { DateOrder } from "../parsedFile";
import { normalizeCell } from "./cellValues";
import { parseDate, YEAR_LAST_PATTERN } from "./parseDate";
import { splitTimestamp } from "./timestamp";

const DATE_ORDERS = ["monthFirst", "dayFirst"] as const;

/** Infers the order of day and month from all the dates of one file. */
export function createDateOrderDetector() {
  const evidenceCounts = { monthFirst: 0, dayFirst: 0 };
  let ambiguousDateText: string | null = null;

  /** `isoText` is the same date as an ISO 8601 timestamp, or any other text if there is none. */
  function addDate(text: string, isoText: string): void {
    const { dateText } = splitTimestamp(normalizeCell(text));
    const match = YEAR_LAST_PATTERN.exec(dateText);
    if (!match) return;
    const first = Number(match[1]);
    const second = Number(match[2]);
    if (first === second || (first > 12 && second > 12)) return;

    if (first > 12) evidenceCounts.dayFirst += 1;
    else if (second > 12) evidenceCounts.monthFirst += 1;
    else {
      const isoDate = isoText.slice(0, 10);
      const dateOrder =
        isoDate && DATE_ORDERS.find((order) => parseDate(dateText, order) === isoDate);
      if (dateOrder) evidenceCounts[dateOrder] += 1;
      else ambiguousDateText = dateText;
    }
  }

  /** The order is ambiguous if the evidence conflicts, or if it is needed and there is none. */
  function getResult(): { dateOrder: DateOrder; isAmbiguous: boolean } {
    const { monthFirst, dayFirst } = evidenceCounts;
    if (monthFirst + dayFirst === 0 && ambiguousDateText !== null) {
      // The locales that separate a date with dots write the day first.
      const dateOrder = ambiguousDateText.includes(".") ? "dayFirst" : "monthFirst";
      return { dateOrder, isAmbiguous: true };
    }
    const dateOrder = dayFirst > monthFirst ? "dayFirst" : "monthFirst";
    return { dateOrder, isAmbiguous: monthFirst > 0 && dayFirst > 0 };
  }

  return { addDate, getResult };
}
