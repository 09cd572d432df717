import type { ChantRequest } from "@/services/audio/chantPlayer";
import { type AppRuntime, defineRuntimeSingleton } from "@/store/appRuntime";

import { getChantingGain } from "../lib/getChantingGain";
import { getCustomChant } from "./customChant";

function createChantingController(runtime: AppRuntime) {
  const { settings } = runtime;
  const { chant } = runtime.services.audio;
  const customChant = getCustomChant(runtime);
  let isTempleVisible = false;
  let hallDistanceMetres = Infinity;
  let lockScreenTitle = "";
  let activeRequest: ChantRequest | null = null;

  function buildRequest(): ChantRequest | null {
    const { chantingOn, backgroundAudio } = settings.getValue();
    const { file, isLoaded } = customChant.store.getState();
    if (!isLoaded || !chantingOn || !(isTempleVisible || backgroundAudio)) return null;
    return {
      uri: file?.uri ?? null,
      privateListening: backgroundAudio ? { lockScreenTitle } : null,
    };
  }

  function updateGain(): void {
    const distanceMetres = isTempleVisible ? hallDistanceMetres : 0;
    chant.setGain(getChantingGain(settings.getValue().chantingVolume, distanceMetres));
  }

  function updatePlayback(): void {
    const request = buildRequest();
    // Repeating a request would resume playback that was paused by unplugging headphones.
    if (JSON.stringify(request) !== JSON.stringify(activeRequest)) {
      if (request) chant.play(request);
      else chant.stop();
    }
    activeRequest = request;
    updateGain();
  }

  settings.store.subscribe(updatePlayback);
  customChant.store.subscribe(updatePlayback);
  void customChant.loadFile();

  return {
    /** Resumes a chant that the system paused. */
    resumePlayback(): void {
      if (activeRequest) chant.play(activeRequest);
    },
    setLockScreenTitle(title: string): void {
      lockScreenTitle = title;
      updatePlayback();
    },
    setTempleVisible(isVisible: boolean): void {
      isTempleVisible = isVisible;
      updatePlayback();
    },
    setHallDistance(distanceMetres: number): void {
      hallDistanceMetres = distanceMetres;
      updateGain();
    },
  };
}

/** Keeps the chant in step with the settings and with the user's position in the temple. */
export const getChantingController = defineRuntimeSingleton(createChantingController);
