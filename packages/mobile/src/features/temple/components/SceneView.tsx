import { useEffect, useLayoutEffect, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import type { LoadedScene } from "../hooks/useScene";
import { useVisit } from "../hooks/useVisit";
import { createAdaptiveResolution } from "../lib/pacing/adaptiveResolution";
import { startFrameLoop } from "../store/startFrameLoop";
import { GlSurface } from "./GlSurface";
import type { GlSurfaceProps } from "./glSurfaceProps";

type SceneViewProps = Pick<GlSurfaceProps, "onContextChange"> & {
  /** null while there is nothing to draw. */
  scene: LoadedScene | null;
  isVisible: boolean;
  width: number;
  height: number;
  bellLogSwing: SharedValue<number>;
};

export function SceneView({
  scene,
  isVisible,
  width,
  height,
  bellLogSwing,
  onContextChange,
}: SceneViewProps) {
  const visit = useVisit();
  const [resolution] = useState(() => createAdaptiveResolution(PixelRatio.get()));
  const [pixelRatio, setPixelRatio] = useState(() => resolution.getPixelRatio(true));
  const bufferWidth = Math.ceil(width * pixelRatio);
  const bufferHeight = Math.ceil(height * pixelRatio);

  // Resizing clears the buffer, so it is redrawn before the next paint.
  useLayoutEffect(() => {
    scene?.resize(bufferWidth, bufferHeight);
    scene?.drawFrame();
  }, [scene, bufferWidth, bufferHeight]);

  useEffect(() => {
    if (!scene || !isVisible) {
      visit.finishRoute();
      return;
    }
    return startFrameLoop({
      visit,
      resolution,
      getBellLogSwing: () => bellLogSwing.get(),
      relight: scene.relight,
      drawFrame: scene.drawFrame,
      onPixelRatioChange: setPixelRatio,
    });
  }, [scene, isVisible, visit, resolution, bellLogSwing]);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <GlSurface
        bufferWidth={bufferWidth}
        bufferHeight={bufferHeight}
        pixelRatio={pixelRatio}
        onContextChange={onContextChange}
      />
    </View>
  );
}
