import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { withTemporaryDirectory } from "../../../../../scripts/withTemporaryDirectory";
import { writeWav } from "./ffmpeg";

const MODEL_SAMPLE_RATE_HZ = 16_000;

export function transcribeSpeech(samples: Float32Array): string {
  return withTemporaryDirectory((directory) => {
    const path = join(directory, "speech.wav");
    writeWav(path, samples, MODEL_SAMPLE_RATE_HZ);
    return execFileSync("pocketsphinx_continuous", ["-infile", path], {
      encoding: "utf8",
      stdio: "pipe",
    });
  });
}
