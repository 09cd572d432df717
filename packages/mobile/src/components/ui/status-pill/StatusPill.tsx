import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { AppText } from "../app-text/AppText";

const TONE_COLORS = {
  brand: { text: "brand", fill: "brandWash" },
  highlight: { text: "highlightText", fill: "highlightWash" },
  critical: { text: "critical", fill: "criticalWash" },
  neutral: { text: "muted", fill: "well" },
} as const;

type StatusPillProps = { label: string; tone?: keyof typeof TONE_COLORS; testID?: string };

export function StatusPill({ label, tone = "brand", testID }: StatusPillProps) {
  const { colors } = useTheme();
  const { text, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      <AppText variant="captionBold" color={text} testID={testID}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
