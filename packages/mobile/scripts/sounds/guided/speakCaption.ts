import { speakText } from "../programs/festival";
import { applyFilterGraph } from "../programs/ffmpeg";
import { applyReverb, type Room } from "../signal/applyReverb";
import { normaliseLoudness } from "../signal/loudness";
import { applyFades, getDurationSec, mixClips, SAMPLE_RATE_HZ, type Clip } from "../signal/samples";

const SPEED = 0.9;
/** Resampling lowers the pitch and formants by one semitone, and slows the speech as much again. */
const RESAMPLING_RATIO = 2 ** (-1 / 12);
const SENTENCE_PAUSE_SEC = 1.3;
const ROOM: Room = { decaySec: 0.4, levelDb: -17 };
const LOUDNESS_LUFS = -20;
const VOICE_FILTERS = [
  `asetrate=${Math.round(SAMPLE_RATE_HZ * RESAMPLING_RATIO)}`,
  "highpass=f=80",
  "equalizer=f=220:t=o:w=1.2:g=1.5",
  "highshelf=f=5500:g=-3",
].join(",");

function speakSentence(sentence: string): Float32Array {
  const voice = applyFilterGraph(speakText(sentence, SPEED), VOICE_FILTERS);
  return normaliseLoudness(applyReverb(applyFades(voice, 0.05, 0.05), ROOM), LOUDNESS_LUFS);
}

export function speakCaption(text: string): Float32Array {
  const clips: Clip[] = [];
  let startSec = 0;
  for (const sentence of text.split(/(?<=\.) /)) {
    const samples = speakSentence(sentence);
    clips.push({ samples, startSec });
    startSec += getDurationSec(samples) + SENTENCE_PAUSE_SEC;
  }
  return mixClips(clips, startSec - SENTENCE_PAUSE_SEC);
}
