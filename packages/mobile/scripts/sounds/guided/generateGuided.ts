import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { BOWL } from "../instruments/instruments";
import { renderStrike } from "../instruments/renderStrike";
import { writeAac } from "../programs/ffmpeg";
import { getDurationSec, mixClips } from "../signal/samples";
import { SCHEDULES, type Schedule } from "./schedules";
import { speakCaption } from "./speakCaption";

function writeMeditation({ fileName, durationSec, cues }: Schedule, outputDirectory: string) {
  const spokenCues = cues.map((cue) => ({ ...cue, samples: speakCaption(cue.text) }));
  const bowl = renderStrike(BOWL);
  const bells = [0, durationSec - BOWL.durationSec].map((startSec) => ({
    samples: bowl,
    startSec,
  }));
  writeAac(
    join(outputDirectory, "guided", fileName),
    mixClips([...bells, ...spokenCues], durationSec),
  );

  return {
    durationSec,
    cues: spokenCues.map(({ captionKey, startSec, samples }) => ({
      captionKey,
      startSec,
      endSec: Number((startSec + getDurationSec(samples)).toFixed(1)),
    })),
  };
}

export function generateGuided(outputDirectory: string, timingsPath: string): void {
  const timings = Object.fromEntries(
    SCHEDULES.map((schedule) => [schedule.id, writeMeditation(schedule, outputDirectory)]),
  );
  writeFileSync(
    timingsPath,
    `// Generated with the audio by \`npm run sounds -- guided\`. See docs/sounds.md.
    export const GUIDED_MEDITATIONS = ${JSON.stringify(timings)} as const;`,
  );
  execFileSync("oxfmt", [timingsPath]);
}
