import { type ExpoWebGLRenderingContext, GLView } from "expo-gl";
import { AppState, PixelRatio, Platform, StyleSheet, View } from "react-native";

import type { GlSurfaceProps } from "./glSurfaceProps";

function presentFrame(gl: ExpoWebGLRenderingContext, draw: () => void): void {
  // iOS suspends expo-gl's queue while the app is inactive, so frames would accumulate in it.
  if (AppState.currentState === "inactive") return;
  // Waiting for the previous frame bounds the queue and exposes a slow GPU to the frame pacer.
  // On iOS this wait would block JavaScript for as long as the queue is suspended.
  if (Platform.OS === "android") gl.flushEXP();
  draw();
  gl.endFrameEXP();
}

/** A GLView's buffer always matches its layout, so a smaller buffer is a smaller view scaled up. */
export function GlSurface({
  bufferWidth,
  bufferHeight,
  pixelRatio,
  onContextChange,
}: GlSurfaceProps) {
  const deviceRatio = PixelRatio.get();

  return (
    <View style={styles.frame}>
      <GLView
        // Android creates a new context each time that the view is reattached.
        onContextCreate={(gl) =>
          onContextChange({ gl, presentFrame: (draw) => presentFrame(gl, draw) })
        }
        style={{
          width: bufferWidth / deviceRatio,
          height: bufferHeight / deviceRatio,
          transform: [{ scale: deviceRatio / pixelRatio }],
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", justifyContent: "center" },
});
