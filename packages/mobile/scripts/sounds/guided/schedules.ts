import messages from "../../../src/i18n/locales/en/messages.json";

const { captions } = messages;

type Captions = typeof captions;

type ScheduledCue = { captionKey: string; text: string; startSec: number };
export type Schedule = { id: string; fileName: string; durationSec: number; cues: ScheduledCue[] };

function createSchedule<Id extends keyof Captions>(
  meditation: { id: Id; fileName: string; durationSec: number },
  cueStartsSec: [keyof Captions[Id] & string, number][],
): Schedule {
  const cues = cueStartsSec.map(([cueId, startSec]) => ({
    captionKey: `captions.${meditation.id}.${cueId}`,
    text: String(captions[meditation.id][cueId]),
    startSec,
  }));
  return { ...meditation, cues };
}

export const SCHEDULES = [
  createSchedule({ id: "breathing", fileName: "breathing.m4a", durationSec: 300 }, [
    ["posture", 12],
    ["eyes", 22],
    ["deepBreath", 31],
    ["naturalPace", 45],
    ["anchor", 63],
    ["rest", 79],
    ["follow", 98],
    ["wandering", 128],
    ["return", 140],
    ["count", 163],
    ["pause", 203],
    ["beginAgain", 231],
    ["widen", 256],
    ["close", 273],
  ]),
  createSchedule({ id: "lovingKindness", fileName: "loving_kindness.m4a", durationSec: 420 }, [
    ["posture", 12],
    ["heart", 23],
    ["remember", 39],
    ["self", 62],
    ["selfSafe", 72],
    ["selfHappy", 81],
    ["noForcing", 104],
    ["friend", 126],
    ["otherSafe", 141],
    ["otherHappy", 150],
    ["stranger", 183],
    ["otherSafe", 201],
    ["otherHappy", 210],
    ["difficult", 242],
    ["choice", 252],
    ["otherSafe", 268],
    ["otherHappy", 277],
    ["allBeings", 311],
    ["allSafe", 325],
    ["allHappy", 334],
    ["rest", 367],
    ["close", 394],
  ]),
  createSchedule({ id: "bodyScan", fileName: "body_scan.m4a", durationSec: 600 }, [
    ["posture", 12],
    ["ground", 26],
    ["intention", 44],
    ["choice", 60],
    ["feet", 76],
    ["sensations", 88],
    ["lowerLegs", 116],
    ["upperLegs", 144],
    ["hips", 172],
    ["back", 200],
    ["wandering", 235],
    ["stomach", 255],
    ["chest", 285],
    ["hands", 317],
    ["arms", 347],
    ["shoulders", 375],
    ["face", 407],
    ["head", 437],
    ["wholeBody", 463],
    ["rest", 497],
    ["move", 556],
    ["close", 572],
  ]),
];
