import { expect, test } from "vitest";

import { buildWeekPaths, COLUMN_WIDTH } from "./buildWeekPaths";

const bow = { path: "z", color: "bow", size: 8 };
const mala = { path: "z", color: "mala", size: 8 };

function listLeftEdges({ commands, scale }) {
  return [...commands.matchAll(/M(\S+)/g)].map(([, x]) => Number(x) * scale);
}

test("centres a mark in its column", () => {
  const [path] = buildWeekPaths([[], [], [bow]]);
  expect(listLeftEdges(path)).toEqual([2.5 * COLUMN_WIDTH - bow.size / 2]);
});

test("merges the marks of each colour into one path", () => {
  const paths = buildWeekPaths([[bow, mala], [mala], [bow], [bow]]);
  expect(paths.map((path) => [path.color, listLeftEdges(path).length])).toEqual([
    ["bow", 3],
    ["mala", 2],
  ]);
});

test("shrinks a crowded row to fit its column", () => {
  const [path] = buildWeekPaths([[], Array(8).fill(bow)]);
  const leftEdges = listLeftEdges(path);
  expect(leftEdges[0]).toBeGreaterThan(COLUMN_WIDTH);
  expect(leftEdges[7] + bow.size * path.scale).toBeLessThan(2 * COLUMN_WIDTH);
});
