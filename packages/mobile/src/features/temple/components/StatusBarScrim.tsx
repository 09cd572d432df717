import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { DARK_PALETTE } from "@/theme/palettes";

/** Light status icons on a dark gradient stay legible over a noon sky and a night one. */
export function StatusBarScrim() {
  const { top } = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.scrim, { height: 2 * top }]}>
      <StatusBar style="light" />
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="status-bar-scrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={DARK_PALETTE.page} stopOpacity={0.55} />
            <Stop offset="0.35" stopColor={DARK_PALETTE.page} stopOpacity={0.38} />
            <Stop offset="1" stopColor={DARK_PALETTE.page} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#status-bar-scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ scrim: { position: "absolute", top: 0, width: "100%" } });
