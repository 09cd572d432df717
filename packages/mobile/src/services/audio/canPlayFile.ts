import type { AudioDriver } from "./audioDriver";
import type { AudioModeManager } from "./audioModeManager";

const LOAD_TIMEOUT_MS = 20_000;

/** Starts the file muted, and resolves to whether the platform could decode it. */
export async function canPlayFile(
  driver: AudioDriver,
  modeManager: AudioModeManager,
  uri: string,
): Promise<boolean> {
  await modeManager.synchronizeMode();
  return new Promise((resolve) => {
    const timeout = setTimeout(() => finishProbe(false), LOAD_TIMEOUT_MS);
    const player = driver.createStreamPlayer({ uri }, { isLooping: false }, ({ state }) => {
      if (state !== "loading") finishProbe(state !== "failed");
    });

    function finishProbe(isPlayable: boolean): void {
      clearTimeout(timeout);
      player.release();
      resolve(isPlayable);
    }

    player.setVolume(0);
    player.play();
  });
}
