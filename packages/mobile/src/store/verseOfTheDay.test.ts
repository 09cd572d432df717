import { addDays } from "@pinegate/calendar/civilDate";
import { expect, test } from "vitest";

import { loadCatalogue } from "@/services/text-files/textLibrary";

import { createFakeTextFiles } from "../../test/fakes/fakeTextFiles";
import { createTestRuntime } from "../../test/fakes/testRuntime";
import { loadDailyExcerpt, loadVerseOfTheDay } from "./verseOfTheDay";

const DATE = "2027-11-20";
const files = createFakeTextFiles();
const catalogue = await loadCatalogue(files, "en");

function loadExcerpts(sourceId: string, dayCount: number) {
  const dates = Array.from({ length: dayCount }, (_, offset) => addDays(DATE, offset));
  return Promise.all(
    dates.map((date) => loadDailyExcerpt(files, { language: "en", sourceId, date })),
  );
}

const dhammapadaCycle = await loadExcerpts(
  "dhammapada",
  catalogue
    .filter(({ collectionId }) => collectionId === "dhammapada")
    .reduce((sum, entry) => sum + entry.excerptCount, 0),
);

test("each of the 423 verses comes once in a cycle, across a change of year", () => {
  const numbers = dhammapadaCycle.flatMap(({ excerpt: { firstNumber, lastNumber } }) =>
    Array.from({ length: lastNumber - firstNumber + 1 }, (_, offset) => firstNumber + offset),
  );
  expect(numbers).toHaveLength(423);
  expect(new Set(numbers).size).toBe(423);
});

test("verses that form one sentence come on the same day", () => {
  expect(dhammapadaCycle.map(({ reference }) => reference)).toContain("Dhp 137–140");
});

test.each(catalogue)("$id repeats no words within its cycle", async ({ id, excerptCount }) => {
  const cycle = await loadExcerpts(id, excerptCount);
  expect(new Set(cycle.map(({ entry }) => entry.id))).toEqual(new Set([id]));
  expect(new Set(cycle.map(({ excerpt }) => excerpt.lines.join())).size).toBe(excerptCount);
});

test("an unknown source falls back to the Dhammapada", async () => {
  expect(await loadExcerpts("unknown", 1)).toEqual(dhammapadaCycle.slice(0, 1));
});

test("one verse loads the catalogue and one text", async () => {
  const textFiles = createFakeTextFiles();
  await loadVerseOfTheDay(createTestRuntime({ textFiles }), DATE);
  expect(textFiles.loadedPaths).toEqual(["en/catalogue.json", expect.stringContaining("dhp-")]);
});

test("the reminder's verse follows the source setting", async () => {
  const runtime = createTestRuntime({ textFiles: createFakeTextFiles() });
  await runtime.settings.update((settings) => ({
    ...settings,
    verseSourceId: "om-mani-padme-hum",
  }));
  expect(await loadVerseOfTheDay(runtime, DATE)).toEqual({
    text: "Oṃ, Jewel-Lotus, hūṃ.",
    reference: "Om Mani Padme Hum",
    route: "/texts/read/om-mani-padme-hum?verse=1",
  });
});
