import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  type TapGestureConfig,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";

import { useIsRightToLeft } from "@/i18n/useIsRightToLeft";

import { DRAG_THRESHOLD, useJoystickGesture } from "../hooks/useJoystickGesture";
import { useKeyboardWalking } from "../hooks/useKeyboardWalking";
import { useVisit } from "../hooks/useVisit";
import { Joystick } from "./Joystick";

const LOOK_RADIANS_PER_POINT = 0.0042;

type SceneGesturesProps = {
  joystickActivation: SharedValue<number>;
  /** Extends the joystick's zone upwards when a card has raised its resting position. */
  minJoystickZoneHeight: number;
  onTap: (x: number, y: number) => void;
};

export function SceneGestures({
  joystickActivation,
  minJoystickZoneHeight,
  onTap,
}: SceneGesturesProps) {
  const { rotateView } = useVisit();
  // The joystick stays under the left thumb in every language, so this cancels mirroring.
  const leftEdge = useIsRightToLeft() ? styles.atEnd : styles.atStart;
  const joystick = useJoystickGesture(joystickActivation);
  const lookGesture = usePanGesture({
    disableReanimated: true,
    minDistance: DRAG_THRESHOLD,
    simultaneousWith: joystick.gesture,
    onUpdate: ({ changeX, changeY }) =>
      rotateView(-changeX * LOOK_RADIANS_PER_POINT, -changeY * LOOK_RADIANS_PER_POINT),
  });
  const tapConfig: TapGestureConfig = {
    disableReanimated: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ absoluteX, absoluteY }) => onTap(absoluteX, absoluteY),
  };
  const lookOrTap = useCompetingGestures(lookGesture, useTapGesture(tapConfig));
  const walkOrTap = useCompetingGestures(joystick.gesture, useTapGesture(tapConfig));

  useKeyboardWalking();

  return (
    <>
      <GestureDetector gesture={lookOrTap}>
        <View collapsable={false} style={StyleSheet.absoluteFill} testID="temple-scene" />
      </GestureDetector>
      <GestureDetector gesture={walkOrTap}>
        <View
          collapsable={false}
          style={[styles.joystickZone, leftEdge, { minHeight: minJoystickZoneHeight }]}
        />
      </GestureDetector>
      <Joystick
        style={[styles.joystick, leftEdge, joystick.ringStyle]}
        knobStyle={joystick.knobStyle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  joystickZone: { position: "absolute", bottom: 0, width: "45%", height: "42%" },
  joystick: { position: "absolute", top: 0 },
  atStart: { start: 0 },
  atEnd: { end: 0 },
});
