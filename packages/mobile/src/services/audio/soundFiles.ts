import bead from "@/assets/sounds/bead.wav";
import bowl from "@/assets/sounds/bowl.wav";
import bowlX2 from "@/assets/sounds/bowl_x2.wav";
import bowlX3 from "@/assets/sounds/bowl_x3.wav";
import chant from "@/assets/sounds/chant.m4a";
import greatBell from "@/assets/sounds/great_bell.wav";
import bodyScan from "@/assets/sounds/guided/body_scan.m4a";
import breathing from "@/assets/sounds/guided/breathing.m4a";
import lovingKindness from "@/assets/sounds/guided/loving_kindness.m4a";
import smallBell from "@/assets/sounds/small_bell.wav";
import smallBellX2 from "@/assets/sounds/small_bell_x2.wav";
import smallBellX3 from "@/assets/sounds/small_bell_x3.wav";
import woodenFish from "@/assets/sounds/wooden_fish.wav";
import woodenFishX2 from "@/assets/sounds/wooden_fish_x2.wav";
import woodenFishX3 from "@/assets/sounds/wooden_fish_x3.wav";

import type { StreamId } from "./audioDriver";
import type { SoundId } from "./sounds";

export const SOUND_FILES: Record<SoundId, number> = {
  bead,
  bowl,
  bowlX2,
  bowlX3,
  greatBell,
  smallBell,
  smallBellX2,
  smallBellX3,
  woodenFish,
  woodenFishX2,
  woodenFishX3,
};

export const STREAM_FILES: Record<StreamId, number> = {
  chant,
  breathing,
  lovingKindness,
  bodyScan,
};
