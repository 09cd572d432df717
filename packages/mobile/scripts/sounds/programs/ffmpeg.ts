import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import { dirname } from "node:path";

import { SAMPLE_RATE_HZ } from "../signal/samples";

const RAW_FORMAT = ["-f", "f32le", "-ac", "1", "-ar", String(SAMPLE_RATE_HZ)];

function runFfmpeg(args: string[], input?: Float32Array): Buffer {
  return execFileSync("ffmpeg", ["-v", "error", "-y", ...args], { input, maxBuffer: Infinity });
}

function decodeSamples(args: string[], input?: Float32Array): Float32Array {
  return new Float32Array(new Uint8Array(runFfmpeg([...args, ...RAW_FORMAT, "-"], input)).buffer);
}

function writeAudio(path: string, samples: Float32Array, codecArgs: string[]): void {
  mkdirSync(dirname(path), { recursive: true });
  // -bitexact omits the encoder tag, which leaves a WAV with the plain 44-byte header.
  runFfmpeg([...RAW_FORMAT, "-i", "-", ...codecArgs, "-bitexact", path], samples);
}

export function writeWav(path: string, samples: Float32Array, outputRateHz = SAMPLE_RATE_HZ): void {
  writeAudio(path, samples, ["-c:a", "pcm_s16le", "-ar", String(outputRateHz)]);
}

export function writeAac(path: string, samples: Float32Array): void {
  writeAudio(path, samples, ["-c:a", "aac", "-b:a", "64k", "-movflags", "+faststart"]);
}

export function readAudio(path: string): Float32Array {
  return decodeSamples(["-i", path]);
}

/** In `filterGraph`, input 0 is `samples` and later inputs are `inputPaths`. */
export function applyFilterGraph(
  samples: Float32Array,
  filterGraph: string,
  inputPaths: string[] = [],
): Float32Array {
  const inputArgs = ["-", ...inputPaths].flatMap((path) => ["-i", path]);
  return decodeSamples([...RAW_FORMAT, ...inputArgs, "-filter_complex", filterGraph], samples);
}
