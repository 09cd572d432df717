import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

/** A narrow card fits beside the joystick. Either kind scrolls when large text overflows it. */
export function ActionCard({
  isWide = false,
  children,
}: {
  isWide?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isWide && styles.wideCard]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroller}
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    flexShrink: 1,
    width: 280,
    maxWidth: "100%",
    maxHeight: "100%",
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  wideCard: { width: 420 },
  scroller: { flexGrow: 0 },
  content: { gap: SPACE.sm, padding: SPACE.sm },
  wideContent: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
