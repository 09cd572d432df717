import { type ExpoWebGLRenderingContext, GLView } from "expo-gl";
import { AppState, PixelRatio, Platform, StyleSheet, View } from "react-native";

import { subscribeToAppState } from "@/hooks/subscribeToAppState";

import type { GlSurfaceProps } from "./glSurfaceProps";

/** iOS suspends expo-gl's command queue whenever the app is not active. */
function isQueueSuspended(): boolean {
  return Platform.OS === "ios" && AppState.currentState !== "active";
}

function waitUntilResumed(): Promise<void> {
  return new Promise((resolve) => {
    if (!isQueueSuspended()) return resolve();
    const unsubscribe = subscribeToAppState((state) => {
      if (state !== "active") return;
      unsubscribe();
      resolve();
    });
  });
}

function presentFrame(gl: ExpoWebGLRenderingContext, draw: () => void): void {
  if (isQueueSuspended()) return;
  // Waiting for the previous frame bounds the queue and exposes a slow GPU to the frame pacer.
  // On iOS this wait would block JavaScript for as long as the queue is suspended.
  if (Platform.OS === "android") gl.flushEXP();
  // A resize on iOS replaces the default framebuffer, then rebinds the id of the deleted one.
  gl.bindFramebuffer(gl.FRAMEBUFFER, null);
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
          onContextChange({ gl, presentFrame: (draw) => presentFrame(gl, draw), waitUntilResumed })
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
