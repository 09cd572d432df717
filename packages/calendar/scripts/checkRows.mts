// Checks the package against reference rows: one CSV per tradition, named after its id.
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { TRADITION_IDS } from "../src";
import { checkReferenceRows } from "./referenceRows";

const rowsDirectory = process.argv[2];
if (!rowsDirectory) {
  console.error("Usage: npm run check:calendar -- <rows directory>");
  process.exit(2);
}

let totalRowCount = 0;
let totalFailureCount = 0;
for (const traditionId of TRADITION_IDS) {
  const file = path.join(rowsDirectory, `${traditionId}.csv`);
  if (!existsSync(file)) {
    console.error(`Reference file not found: ${file}`);
    process.exit(2);
  }
  const { rowCount, failures } = checkReferenceRows(traditionId, readFileSync(file, "utf8"));
  console.log(`${traditionId.padEnd(20)}${rowCount - failures.length} / ${rowCount}`);
  for (const failure of failures) console.error(`  ${failure}`);
  totalRowCount += rowCount;
  totalFailureCount += failures.length;
}

console.log(`${"total".padEnd(20)}${totalRowCount - totalFailureCount} / ${totalRowCount}`);
if (totalFailureCount > 0) process.exitCode = 1;
