import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { ZoneId } from "@/lib/zones";
import { SPACE } from "@/theme/tokens";

import { LocationLabel } from "./LocationLabel";
import { PlacesButton } from "./PlacesButton";

const MIN_HEIGHT_FOR_COLUMN = 640;

type TempleToolbarProps = { onSelectPlace: (zone: ZoneId) => void; children: ReactNode };

export function TempleToolbar({ onSelectPlace, children }: TempleToolbarProps) {
  const isShort = useWindowDimensions().height < MIN_HEIGHT_FOR_COLUMN;
  return (
    <>
      <View style={styles.header}>
        <LocationLabel />
        <PlacesButton onSelect={onSelectPlace} />
      </View>
      <View style={[styles.buttons, isShort && styles.buttonRow]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: SPACE.sm,
    pointerEvents: "box-none",
  },
  buttons: {
    alignSelf: "flex-end",
    alignItems: "flex-end",
    gap: SPACE.sm,
    pointerEvents: "box-none",
  },
  buttonRow: { flexDirection: "row" },
});
