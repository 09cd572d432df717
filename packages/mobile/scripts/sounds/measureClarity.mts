import { join } from "node:path";

import { SCHEDULES } from "./guided/schedules";
import { BOWL } from "./instruments/instruments";
import { readAudio } from "./programs/ffmpeg";
import { transcribeSpeech } from "./programs/pocketsphinx";
import { toSampleCount } from "./signal/samples";

const GUIDED_DIRECTORY = join(import.meta.dirname, "../../assets/sounds/guided");

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z']+/g) ?? [];
}

/** The Levenshtein distance in words: substitutions, insertions and deletions. */
function countWordErrors(expected: string[], actual: string[]): number {
  let distances = Array.from({ length: actual.length + 1 }, (_, index) => index);
  for (const expectedWord of expected) {
    const previous = distances;
    distances = [previous[0]! + 1];
    for (const [index, actualWord] of actual.entries()) {
      const substitution = previous[index]! + Number(actualWord !== expectedWord);
      distances.push(Math.min(substitution, distances[index]! + 1, previous[index + 1]! + 1));
    }
  }
  return distances[actual.length]!;
}

for (const { fileName, durationSec, cues } of SCHEDULES) {
  const speech = readAudio(join(GUIDED_DIRECTORY, fileName)).slice(
    toSampleCount(cues[0]!.startSec),
    toSampleCount(durationSec - BOWL.durationSec),
  );
  const transcript = transcribeSpeech(speech);
  const expected = cues.flatMap((cue) => splitWords(cue.text));
  const errorCount = countWordErrors(expected, splitWords(transcript));
  const errorPercent = ((100 * errorCount) / expected.length).toFixed(1);
  console.log(`${fileName}: ${errorCount} errors in ${expected.length} words (${errorPercent}%)`);
  console.log(transcript);
}
