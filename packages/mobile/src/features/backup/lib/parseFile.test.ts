import Papa from "papaparse";
import { beforeEach, describe, expect, test, vi } from "vitest";

import { listPhrases } from "@/lib/phrases/listPhrases";

import { readFixture } from "../../../../test/fixtures/readFixture";
import type { ParseChoices } from "./parsedFile";
import { parseFile } from "./parseFile";

const INSIGHT_HEADER = "Started At,Duration,Preset,Activity\n";

function parseText(text: string, choices: ParseChoices = {}, dayEndHour = 0) {
  return parseFile(text, { choices, dayEndHour, phrases: listPhrases("thailand", []) });
}

async function parseSessions(...args: Parameters<typeof parseText>) {
  return (await parseText(...args)).records.sessions;
}

function buildInsightCsv(...startTimes: string[]): string {
  return INSIGHT_HEADER + startTimes.map((start) => `${start},0:20:0,,Meditation\n`).join("");
}

function rewriteRows(text: string, mapRow: (cells: string[]) => string[], delimiter = ","): string {
  return Papa.unparse(Papa.parse<string[]>(text.trim()).data.map(mapRow), { delimiter });
}

beforeEach(() => {
  vi.stubEnv("TZ", "America/Los_Angeles");
});

describe("Insight Timer", () => {
  test("reads local times and unpadded durations", async () => {
    expect(await parseSessions(readFixture("insight-timer.csv"))).toMatchObject([
      { startedAt: "2025-03-15T14:02:11.000Z", durationSec: 1500, note: "Morning" },
      { localDate: "2025-03-14", durationSec: 4203, note: null },
      { localDate: "2025-03-13", durationSec: 35, note: "Breathing" },
      { startedAt: "2025-03-09T12:00:40.000Z", durationSec: 16_200, note: "Walking" },
    ]);
  });

  test("gives a row the same id after a spreadsheet reformats it", async () => {
    const [original] = await parseSessions(buildInsightCsv("03/15/2025 07:02:11"));
    const [resaved] = await parseSessions(`${INSIGHT_HEADER}3/15/25 7:02,12:20:00 AM,,Meditation`);
    expect(resaved).toMatchObject({ id: original?.id, durationSec: 1200 });
  });

  test("keeps equally long sessions that start in the same minute", async () => {
    const sessions = await parseSessions(
      buildInsightCsv("03/15/2025 07:02:11", "03/15/2025 07:02:40"),
    );
    expect(new Set(sessions.map(({ id }) => id)).size).toBe(2);
  });

  test("applies dayEndHour", async () => {
    const sessions = await parseSessions(buildInsightCsv("03/15/2025 01:00:00"), {}, 3);
    expect(sessions).toMatchObject([{ localDate: "2025-03-14" }]);
  });
});

describe("Meditation Assistant", () => {
  const text = readFixture("meditation-assistant.csv");

  test("offers the time zone as a choice", async () => {
    const { choices } = await parseText(text);
    expect(choices).toEqual({ timeZone: "utc" });
  });

  test("assumes UTC", async () => {
    const { records } = await parseText(text);
    expect(records.sessions).toMatchObject([
      { localDate: "2025-03-06", durationSec: 900, note: 'Rain, a "slow" start\nkaruṇā' },
      { localDate: "2025-03-05", durationSec: 5400, endedAt: "2025-03-05T17:30:00.000Z" },
    ]);
  });

  test("reads local times on request", async () => {
    const [session] = await parseSessions(text, { timeZone: "local" });
    expect(session).toMatchObject({
      localDate: "2025-03-07",
      startedAt: "2025-03-07T10:30:00.000Z",
    });
  });

  test("counts titles, empty lines and multi-line cells in line numbers", async () => {
    const { skippedEntries } = await parseText(`My sits\n${text}\n"3","00:10","soon","",""\n`);
    expect(skippedEntries).toMatchObject([{ position: 7 }]);
  });
});

test("reads a Pinegate row that has only the typed columns", async () => {
  const sessions = await parseSessions(
    'Date,Practice,Count,Phrase\n14/3/2025,Mala,"1,080",buddho\n',
  );
  expect(sessions).toMatchObject([{ localDate: "2025-03-14", count: 1080, phraseId: "buddho" }]);
});

describe("date order", () => {
  test.each([
    [["03/04/2025", "03/13/2025"], "2025-03-04", {}],
    [["03/04/2025", "13/04/2025"], "2025-04-03", {}],
    [["03/04/2025"], "2025-03-04", { dateOrder: "monthFirst" }],
    [["03.04.2025"], "2025-04-03", { dateOrder: "dayFirst" }],
    [["03/04/2025", "03/13/2025", "13/04/2025"], "2025-03-04", { dateOrder: "monthFirst" }],
  ])("%j starts on %s with choices %j", async (dates, expectedDate, expectedChoices) => {
    const { records, choices } = await parseText(buildInsightCsv(...dates));
    expect([records.sessions[0]?.localDate, choices]).toEqual([expectedDate, expectedChoices]);
  });

  test("follows the user's choice", async () => {
    const sessions = await parseSessions(buildInsightCsv("03/04/2025"), { dateOrder: "dayFirst" });
    expect(sessions).toMatchObject([{ localDate: "2025-04-03" }]);
  });

  test("follows the Started column of a Pinegate file", async () => {
    const text = "Date,Practice,Count,Started\n03/04/2025,bow,21,2025-04-03T06:00:00.000+01:00\n";
    expect(await parseSessions(text)).toMatchObject([{ localDate: "2025-04-03" }]);
  });
});

test.each([
  ["03/15/2025 07:00,0:20:0,,Meditation", { kind: "duplicate" }],
  ["03/16/2025 07:00,,,Meditation", { kind: "missingValue", column: "Duration" }],
  [
    "03/16/2025 07:00,20:00,,Meditation",
    { kind: "invalidValue", column: "Duration", value: "20:00" },
  ],
  ["03/16/2025 07:00,0:20:0,Sit,walk,Meditation", { kind: "extraCells" }],
])("skips %s with its reason", async (row, reason) => {
  const { skippedEntries } = await parseText(buildInsightCsv("03/15/2025 07:00") + row);
  expect(skippedEntries).toEqual([{ position: 3, reason }]);
});

test("keeps a backup's other records when one is invalid", async () => {
  const text = readFixture("backup-v1.json").replace('"2025-03-14"', '"2025-13-14"');
  const { records } = await parseText(text);
  expect(records.sessions).toHaveLength(2);
});

test("lists a backup's invalid record as skipped", async () => {
  const text = readFixture("backup-v1.json").replace('"2025-03-14"', '"2025-13-14"');
  const { skippedEntries } = await parseText(text);
  expect(skippedEntries).toMatchObject([{ position: 2, reason: { column: "sessions" } }]);
});

const VARIANTS: Record<string, (text: string) => string> = {
  semicolons: (text) => `sep=;\n${rewriteRows(text, (cells) => cells, ";")}`,
  tabs: (text) => rewriteRows(text, (cells) => cells, "\t"),
  "a byte-order mark": (text) => `\ufeff${text.trimStart()}`,
  "CR line endings": (text) => text.replace(/\r?\n/g, "\r"),
  "a title": (text) => `My "practice, 2025\n\n${text.trimStart()}`,
  "an upper-case header": (text) => text.replace(/.*/, (header) => header.toUpperCase()),
  "empty rows": (text) => `${text.replace("\n", "\n,,,\n\n")}\n,,,\n`,
  "padded cells": (text) => rewriteRows(text, (cells) => cells.map((cell) => ` ${cell} `)),
  "reversed columns": (text) => rewriteRows(text, (cells) => cells.reverse()),
  "an extra column": (text) => rewriteRows(text, (cells) => ["x", ...cells]),
  "Burmese digits": (text) => text.replace(/\d/g, (digit) => "၀၁၂၃၄၅၆၇၈၉".charAt(Number(digit))),
};

describe.each(["insight-timer.csv", "meditation-assistant.csv", "log-v1.csv"])("%s", (name) => {
  test.each(Object.entries(VARIANTS))("reads the same with %s", async (_, createVariant) => {
    const text = readFixture(name);
    expect(await parseSessions(createVariant(text))).toEqual(await parseSessions(text));
  });
});
