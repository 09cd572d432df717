import type { ObservanceKind } from "@pinegate/calendar";
import { StyleSheet, View } from "react-native";

import { MarkIcon } from "@/components/marks/MarkIcon";
import { useLayout } from "@/hooks/useLayout";
import { RADIUS } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import { KIND_STYLES } from "../data/kindStyles";

/** Hidden in a compact layout, where the text beside it needs the whole width. */
export function ObservanceBadge({ kind }: { kind: ObservanceKind }) {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  if (isCompact) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors[KIND_STYLES[kind].wash] }]}>
      <MarkIcon mark={KIND_STYLES[kind].mark} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { padding: 10, borderRadius: RADIUS.pill } });
