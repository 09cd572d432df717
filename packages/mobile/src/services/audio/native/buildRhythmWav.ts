import { mixRhythm, RHYTHM_LOOP_SEC } from "../mixRhythm";

const HEADER_BYTES = 44;
const RIFF_SIZE_OFFSET = 4;
const BYTE_RATE_OFFSET = 28;
const DATA_SIZE_OFFSET = 40;

/** `strikeWav` must be mono 16-bit PCM with a 44-byte header, which the result reuses. */
export function buildRhythmWav(strikeWav: Uint8Array, bpm: number): Uint8Array {
  const strikeHeader = new DataView(strikeWav.buffer, strikeWav.byteOffset, HEADER_BYTES);
  const dataBytes = strikeHeader.getUint32(BYTE_RATE_OFFSET, true) * RHYTHM_LOOP_SEC;

  const wav = new Uint8Array(HEADER_BYTES + dataBytes);
  wav.set(strikeWav.subarray(0, HEADER_BYTES));
  const header = new DataView(wav.buffer);
  header.setUint32(RIFF_SIZE_OFFSET, wav.length - 8, true);
  header.setUint32(DATA_SIZE_OFFSET, dataBytes, true);

  const strike = new Int16Array(new Uint8Array(strikeWav.subarray(HEADER_BYTES)).buffer);
  mixRhythm(new Int16Array(wav.buffer, HEADER_BYTES), strike, bpm);
  return wav;
}
