import Papa from "papaparse";

import { lunarDate, observancesBetween, type TraditionId } from "../src";

/** An empty column makes no claim. */
type ReferenceRow = Record<"date" | "event" | "lunar_month" | "leap_month" | "lunar_day", string>;

function findMismatches(traditionId: TraditionId, row: ReferenceRow): string[] {
  const { month, leapMonth, day } = lunarDate(traditionId, row.date);
  const actualValues = [
    ["lunar_month", month],
    ["leap_month", Number(leapMonth)],
    ["lunar_day", day],
  ] as const;
  const mismatches = actualValues
    .filter(([column, actual]) => row[column] !== "" && Number(row[column]) !== actual)
    .map(([column, actual]) => `expected ${column} ${row[column]}, received ${actual}`);

  const ids = observancesBetween(traditionId, row.date, row.date).map(({ id }) => id);
  if (row.event !== "" && !ids.includes(row.event)) {
    mismatches.push(`expected event ${row.event}, received [${ids.join(", ")}]`);
  }
  return mismatches;
}

/** Returns one message in `failures` for each row of `csv` that does not hold. */
export function checkReferenceRows(
  traditionId: TraditionId,
  csv: string,
): { rowCount: number; failures: string[] } {
  const { data: rows } = Papa.parse<ReferenceRow>(csv, { header: true, skipEmptyLines: true });
  if (rows.length === 0) throw new Error(`csv for ${traditionId} has no rows`);
  const failures = rows.flatMap((row) => {
    const mismatches = findMismatches(traditionId, row);
    return mismatches.length > 0 ? [`${row.date}: ${mismatches.join("; ")}`] : [];
  });
  return { rowCount: rows.length, failures };
}
