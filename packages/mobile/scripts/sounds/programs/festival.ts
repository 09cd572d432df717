import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { withTemporaryDirectory } from "../../../../../scripts/withTemporaryDirectory";
import { readAudio } from "./ffmpeg";

export type Phone = { name: string; durationSec: number };

/** `setup` and `utterance` are expressions in Festival's Scheme. */
function synthesizeUtterance(setup: string, utterance: string): Float32Array {
  return withTemporaryDirectory((directory) => {
    const path = join(directory, "utterance.wav");
    const saveWave = `(utt.save.wave (utt.synth ${utterance}) ${JSON.stringify(path)} 'riff)`;
    execFileSync("festival", ["--batch", `(begin ${setup} ${saveWave})`]);
    return readAudio(path);
  });
}

/** Speaks English in the female SLT voice. A `speed` below 1 is slower. */
export function speakText(text: string, speed: number): Float32Array {
  return synthesizeUtterance(
    `(voice_cmu_us_slt_arctic_hts) (set! hts_engine_params (cons '("-r" ${speed}) hts_engine_params))`,
    `(Utterance Text ${JSON.stringify(text)})`,
  );
}

/** Speaks `phones` at a constant pitch in the male KAL voice. */
export function speakPhones(phones: readonly Phone[], pitchHz: number): Float32Array {
  const segments = phones.map(({ name, durationSec }) => `(${name} ${durationSec} (0 ${pitchHz}))`);
  return synthesizeUtterance("(voice_kal_diphone)", `(Utterance Segments (${segments.join(" ")}))`);
}
