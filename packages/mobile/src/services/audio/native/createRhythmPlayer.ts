import { Asset } from "expo-asset";
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

import type { Player, StatusListener } from "../audioDriver";
import { SOUND_FILES } from "../soundFiles";
import { buildRhythmWav } from "./buildRhythmWav";
import { createFilePlayer } from "./createFilePlayer";

export async function createRhythmPlayer(bpm: number, onStatus: StatusListener): Promise<Player> {
  const strikeAsset = await Asset.fromModule(SOUND_FILES.woodenFish).downloadAsync();
  const strikeWav = await new File(strikeAsset.localUri ?? strikeAsset.uri).bytes();
  const loopFile = new File(Paths.cache, `rhythm-${randomUUID()}.wav`);
  loopFile.create();
  await loopFile.write(buildRhythmWav(strikeWav, bpm));

  const player = createFilePlayer({ uri: loopFile.uri }, { isLooping: true }, onStatus);
  return {
    ...player,
    release() {
      player.release();
      // The system may have cleared the cache.
      if (loopFile.exists) loopFile.delete();
    },
  };
}
