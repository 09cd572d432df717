import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import { Ripple } from "@/components/counter/Ripple";
import { COMPOSITOR_LAYER } from "@/theme/compositorLayer";

import { Cushion } from "./Cushion";
import { Mallet } from "./Mallet";
import { MoktakBody } from "./MoktakBody";

const MALLET_REST_DEG = 17;

type LayerProps = { style?: ComponentProps<typeof Animated.View>["style"]; children: ReactNode };

// Each part is a view of its own, so that a strike changes transforms and redraws no SVG.
function Layer({ style, children }: LayerProps) {
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, COMPOSITOR_LAYER, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 360">
        {children}
      </Svg>
    </Animated.View>
  );
}

/** `progress` is 0 at a strike and 1 at rest. */
export function MoktakDrawing({ progress }: { progress: SharedValue<number> }) {
  const bodyStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: 4 * (1 - progress.get()) }],
  }));
  const malletStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${MALLET_REST_DEG * progress.get()}deg` }],
  }));
  return (
    <>
      <Ripple progress={progress} />
      <Layer>
        <Cushion />
      </Layer>
      <Layer style={bodyStyle}>
        <MoktakBody />
      </Layer>
      <Layer style={[styles.mallet, malletStyle]}>
        <Mallet />
      </Layer>
    </>
  );
}

const styles = StyleSheet.create({ mallet: { transformOrigin: "95% 19%" } });
