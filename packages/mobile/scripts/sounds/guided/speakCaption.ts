import { speakText } from "../programs/festival";
import { applyFilterGraph } from "../programs/ffmpeg";
import { applyReverb, type Room } from "../signal/applyReverb";
import { normalizeLoudness } from "../signal/loudness";
import { applyFades, getDurationSec, mixClips, SAMPLE_RATE_HZ, type Clip } from "../signal/samples";

const SPEED = 0.9;
/** Resampling lowers the pitch and formants by one semitone, and slows the speech as much again. */
const RESAMPLING_RATIO = 2 ** (-1 / 12);
const SENTENCE_PAUSE_SEC = 1.3;
const ROOM: Room = { decaySec: 0.28, levelDb: -19 };
const LOUDNESS_LUFS = -20;
/** Random phase in the bins above 4.4 kHz turns the vocoder's buzz into breath noise. */
const BREATH_FILTER = [
  "afftfilt=win_size=256",
  "real='if(gt(b/nb,0.4),1.6*hypot(re,im)*cos(2*PI*random(0)),re)'",
  "imag='if(gt(b/nb,0.4),1.6*hypot(re,im)*sin(2*PI*random(0)),im)'",
].join(":");
const VOICE_FILTERS = [
  `asetrate=${Math.round(SAMPLE_RATE_HZ * RESAMPLING_RATIO)}`,
  `aresample=${SAMPLE_RATE_HZ}`,
  "highpass=f=80",
  "equalizer=f=220:t=o:w=1.2:g=1.5",
  "highshelf=f=5500:g=-3",
  "acompressor=threshold=-26dB:ratio=2.5:attack=2:release=100",
  BREATH_FILTER,
].join(",");

function speakSentence(sentence: string): Float32Array {
  const voice = applyFilterGraph(speakText(sentence, SPEED), VOICE_FILTERS);
  return normalizeLoudness(applyReverb(applyFades(voice, 0.05, 0.05), ROOM), LOUDNESS_LUFS);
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
