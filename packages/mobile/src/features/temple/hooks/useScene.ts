import { useEffect, useState } from "react";

import type { GlContext } from "../components/glSurfaceProps";
import type { TempleScene } from "../scene/createTempleScene";
import type { FrameState } from "../scene/frameState";
import { useVisit } from "./useVisit";

type SceneStatus = "loading" | "ready" | "unavailable";

export type LoadedScene = TempleScene & { drawFrame: () => void };

/** three loads on demand, so the first screen and the other tabs do not wait for it. */
async function loadScene(
  { gl, presentFrame, waitUntilResumed }: GlContext,
  frame: FrameState,
): Promise<LoadedScene> {
  const { createTempleScene, loadWorld } = await import("../scene/createTempleScene");
  await loadWorld();
  // The user may have locked the phone while the world was building.
  await waitUntilResumed?.();
  const scene = await createTempleScene(gl);
  scene.relight(frame);
  await new Promise(requestAnimationFrame);
  const renderScene = () => scene.render(frame);
  const drawFrame = () => presentFrame(renderScene);
  // The first frame compiles the shaders, which must happen while the surface is still covered.
  drawFrame();
  return { ...scene, drawFrame };
}

/** Builds a scene for each GL context that `setContext` receives. null means no usable context. */
export function useScene(isVisible: boolean) {
  const { frame, setSceneLoading } = useVisit();
  const [latestContext, setContext] = useState<GlContext | null>();
  const [context, adoptContext] = useState<GlContext | null>();
  const [result, setResult] = useState<{ context: GlContext; scene: LoadedScene | null }>();

  // Android recreates the context on each return to the tabs, even if another tab is showing.
  if (isVisible && context !== latestContext) adoptContext(latestContext);

  useEffect(() => {
    if (!context) return;
    let isCurrent = true;
    const scenePromise = loadScene(context, frame).catch((error: unknown) => {
      console.warn("The temple scene failed to load", error);
      return null;
    });
    void scenePromise.then((scene) => {
      if (isCurrent) setResult({ context, scene });
    });
    return () => {
      isCurrent = false;
      void scenePromise.then((scene) => scene?.dispose());
    };
  }, [context, frame]);

  function getStatus(): SceneStatus {
    if (context === null) return "unavailable";
    if (!result || result.context !== context) return "loading";
    return result.scene ? "ready" : "unavailable";
  }

  const status = getStatus();
  const isLoadingOnScreen = isVisible && status === "loading";
  useEffect(() => setSceneLoading(isLoadingOnScreen), [setSceneLoading, isLoadingOnScreen]);
  return { status, scene: status === "ready" && result ? result.scene : null, setContext };
}
