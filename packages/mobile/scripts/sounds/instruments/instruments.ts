import type { Resonance } from "../signal/noise";

/** A mode with `beatHz` is a pair of partials that far apart, as in any slightly uneven bell. */
export type Mode = Resonance & { beatHz?: number };

export type Instrument = {
  modes: readonly Mode[];
  noiseBands: readonly Resonance[];
  /** How long the striker touches the instrument. A padded striker has a longer contact. */
  contactSec: number;
  /** Soft-clips the attack, so that a short knock matches a bell's loudness below full scale. */
  isSoftClipped?: boolean;
  durationSec: number;
  loudnessLufs: number;
};

const TIMER_BELL_LUFS = -18;

export const BOWL: Instrument = {
  modes: [
    { frequencyHz: 311, levelDb: 0, decaySec: 26, beatHz: 1.1 },
    { frequencyHz: 918, levelDb: -2, decaySec: 17, beatHz: 2.7 },
    { frequencyHz: 1774, levelDb: -12, decaySec: 9, beatHz: 3.9 },
    { frequencyHz: 2798, levelDb: -20, decaySec: 4.8, beatHz: 5.3 },
    { frequencyHz: 3983, levelDb: -29, decaySec: 2.8, beatHz: 8.1 },
    { frequencyHz: 5374, levelDb: -38, decaySec: 1.4 },
    { frequencyHz: 6836, levelDb: -46, decaySec: 0.7 },
  ],
  noiseBands: [{ frequencyHz: 600, levelDb: -4, decaySec: 0.06 }],
  contactSec: 0.005,
  durationSec: 18,
  loudnessLufs: TIMER_BELL_LUFS,
};

export const SMALL_BELL: Instrument = {
  modes: [
    { frequencyHz: 2148, levelDb: 0, decaySec: 13, beatHz: 2.3 },
    { frequencyHz: 4791, levelDb: -20, decaySec: 7.2 },
    { frequencyHz: 4848, levelDb: -12, decaySec: 6.3 },
    { frequencyHz: 7123, levelDb: -21, decaySec: 0.6 },
    { frequencyHz: 7242, levelDb: -12, decaySec: 1 },
  ],
  noiseBands: [{ frequencyHz: 4000, levelDb: -6, decaySec: 0.02 }],
  contactSec: 0.0015,
  durationSec: 10,
  loudnessLufs: TIMER_BELL_LUFS,
};

export const WOODEN_FISH: Instrument = {
  modes: [
    { frequencyHz: 520, levelDb: 0, decaySec: 0.42 },
    { frequencyHz: 598, levelDb: -8, decaySec: 0.2 },
    { frequencyHz: 1235, levelDb: -13, decaySec: 0.1 },
    { frequencyHz: 1890, levelDb: -17, decaySec: 0.06 },
    { frequencyHz: 2760, levelDb: -21, decaySec: 0.035 },
  ],
  noiseBands: [
    { frequencyHz: 2200, levelDb: -7, decaySec: 0.025 },
    { frequencyHz: 700, levelDb: -16, decaySec: 0.3 },
  ],
  contactSec: 0.0015,
  isSoftClipped: true,
  durationSec: 0.5,
  loudnessLufs: TIMER_BELL_LUFS,
};

/** The modes above 300 Hz are strong and slow to decay, since a phone speaker plays only those. */
export const GREAT_BELL: Instrument = {
  modes: [
    { frequencyHz: 64.07, levelDb: -5, decaySec: 70, beatHz: 0.35 },
    { frequencyHz: 168.52, levelDb: 0, decaySec: 48, beatHz: 0.11 },
    { frequencyHz: 189.3, levelDb: -10, decaySec: 20, beatHz: 1.2 },
    { frequencyHz: 228, levelDb: -10, decaySec: 18, beatHz: 0.4 },
    { frequencyHz: 282, levelDb: -9, decaySec: 16, beatHz: 0.9 },
    { frequencyHz: 345, levelDb: -2, decaySec: 42, beatHz: 0.35 },
    { frequencyHz: 402, levelDb: -11, decaySec: 14, beatHz: 1.5 },
    { frequencyHz: 461, levelDb: -12, decaySec: 11, beatHz: 0.8 },
    { frequencyHz: 521, levelDb: -6, decaySec: 34, beatHz: 0.35 },
    { frequencyHz: 609, levelDb: -13, decaySec: 9, beatHz: 1.9 },
    { frequencyHz: 703, levelDb: -11, decaySec: 20, beatHz: 0.7 },
    { frequencyHz: 826, levelDb: -15, decaySec: 7, beatHz: 2.4 },
    { frequencyHz: 967, levelDb: -16, decaySec: 6, beatHz: 1.3 },
    { frequencyHz: 1138, levelDb: -19, decaySec: 4.5, beatHz: 3.1 },
    { frequencyHz: 1342, levelDb: -21, decaySec: 3.4, beatHz: 2.2 },
    { frequencyHz: 1596, levelDb: -24, decaySec: 2.5 },
    { frequencyHz: 1903, levelDb: -27, decaySec: 1.8 },
    { frequencyHz: 2311, levelDb: -31, decaySec: 1.2 },
    { frequencyHz: 2847, levelDb: -36, decaySec: 0.8 },
  ],
  noiseBands: [
    { frequencyHz: 180, levelDb: 16, decaySec: 0.3 },
    { frequencyHz: 650, levelDb: 0, decaySec: 0.5 },
  ],
  contactSec: 0.012,
  durationSec: 28,
  loudnessLufs: -15,
};

export const BEAD: Instrument = {
  modes: [
    { frequencyHz: 1150, levelDb: -3, decaySec: 0.045 },
    { frequencyHz: 1870, levelDb: 0, decaySec: 0.03 },
    { frequencyHz: 3120, levelDb: -8, decaySec: 0.018 },
  ],
  noiseBands: [{ frequencyHz: 2400, levelDb: 2, decaySec: 0.02 }],
  contactSec: 0.0015,
  durationSec: 0.1,
  loudnessLufs: -35,
};
