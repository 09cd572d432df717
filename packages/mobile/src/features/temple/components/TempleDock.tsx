import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { useLayout } from "@/hooks/useLayout";
import { useIsRightToLeft } from "@/i18n/useIsRightToLeft";
import type { ZoneId } from "@/lib/zones";
import { SPACE } from "@/theme/tokens";

import { useVisitState } from "../hooks/useVisit";
import { ActionCard } from "./ActionCard";
import { Joystick } from "./Joystick";
import { NoticeBoard } from "./NoticeBoard";
import { PlaceButtons, type PlaceHandlers } from "./PlaceButtons";
import { WalkingHint } from "./WalkingHint";

const MIN_WIDTH_FOR_ONE_ROW = 600;
const ZONES_WITH_ACTIONS: ZoneId[] = [
  "main-hall",
  "bell-pavilion",
  "sutra-library",
  "notice-board",
  "bench",
];

type TempleDockProps = PlaceHandlers & {
  canWalk: boolean;
  joystickActivation: SharedValue<number>;
  bowControls: ReactNode;
  onHeightChange: (height: number) => void;
};

/** The resting joystick and the current place's actions, laid out so that neither covers the other. */
export function TempleDock({
  canWalk,
  joystickActivation,
  bowControls,
  onHeightChange,
  ...handlers
}: TempleDockProps) {
  const currentZone = useVisitState("zone");
  const zone = useVisitState("destination") === null ? currentZone : null;
  const { isCompact } = useLayout();
  const hasRoomForJoystick = !isCompact || !ZONES_WITH_ACTIONS.includes(currentZone);
  const isOneRow = useWindowDimensions().width >= MIN_WIDTH_FOR_ONE_ROW;
  const leftToRight = useIsRightToLeft() ? styles.reversedRow : styles.row;
  const joystickStyle = useAnimatedStyle(() => ({ opacity: 1 - joystickActivation.get() }));

  return (
    <View
      style={[styles.dock, isOneRow && leftToRight]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <View
        style={[styles.joystickRow, leftToRight, isOneRow ? styles.flexible : styles.fullWidth]}
      >
        {canWalk && hasRoomForJoystick && (
          <Joystick style={joystickStyle} testID="temple-joystick" />
        )}
        {canWalk && !isCompact && <WalkingHint />}
        <View style={[styles.buttons, leftToRight]}>
          {zone && <PlaceButtons zone={zone} {...handlers} />}
        </View>
      </View>
      {zone === "main-hall" && <ActionCard isWide>{bowControls}</ActionCard>}
      {zone === "notice-board" && (
        <ActionCard isWide>
          <NoticeBoard />
        </ActionCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexShrink: 1, alignItems: "flex-end", gap: SPACE.md, pointerEvents: "box-none" },
  joystickRow: { alignItems: "flex-end", gap: SPACE.md, pointerEvents: "box-none" },
  buttons: { flexGrow: 1, flexShrink: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  row: { flexDirection: "row" },
  reversedRow: { flexDirection: "row-reverse" },
  flexible: { flex: 1, minWidth: 280 },
  fullWidth: { width: "100%" },
});
