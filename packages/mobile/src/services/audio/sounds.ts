export const BELL_SOUNDS = ["bowl", "smallBell", "woodenFish"] as const;
export type BellSound = (typeof BELL_SOUNDS)[number];

export const STRIKE_COUNTS = [1, 2, 3] as const;
export type StrikeCount = (typeof STRIKE_COUNTS)[number];

export type BellSoundId = BellSound | `${BellSound}X2` | `${BellSound}X3`;
export type SoundId = BellSoundId | "bead" | "greatBell";

export const NARRATION_IDS = ["breathing", "lovingKindness", "bodyScan"] as const;
export type NarrationId = (typeof NARRATION_IDS)[number];

export const SOUND_DURATIONS_SEC: Record<SoundId, number> = {
  bowl: 18,
  bowlX2: 23,
  bowlX3: 28,
  smallBell: 10,
  smallBellX2: 12.8,
  smallBellX3: 15.6,
  woodenFish: 0.5,
  woodenFishX2: 1.4,
  woodenFishX3: 2.3,
  bead: 0.1,
  greatBell: 28,
};

export function getBellSoundId(sound: BellSound, strikeCount: StrikeCount): BellSoundId {
  return strikeCount === 1 ? sound : `${sound}X${strikeCount}`;
}
