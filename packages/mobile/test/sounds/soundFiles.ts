import { readFileSync } from "node:fs";
import { join } from "node:path";

export const SOUNDS_DIRECTORY = join(import.meta.dirname, "../../assets/sounds");
export const WAV_HEADER_BYTES = 44;

export function readSoundFile(fileName: string): Buffer {
  return readFileSync(join(SOUNDS_DIRECTORY, fileName));
}

export function readWavSamples(name: string): Float32Array {
  const data = readSoundFile(`${name}.wav`).subarray(WAV_HEADER_BYTES);
  return new Float32Array(data.length / 2).map((_, index) => data.readInt16LE(2 * index) / 2 ** 15);
}

/** Reads the duration and time scale fields of the MP4 movie header. */
export function readM4aDurationSec(fileName: string): number {
  const file = readSoundFile(fileName);
  const headerOffset = file.indexOf("mvhd");
  return file.readUInt32BE(headerOffset + 20) / file.readUInt32BE(headerOffset + 16);
}
