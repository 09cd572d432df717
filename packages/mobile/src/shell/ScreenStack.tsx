import { Stack, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

import { HideableView } from "@/components/ui/hideable-view/HideableView";
import { useTheme } from "@/theme/useTheme";

// In a browser, the router discards a covered screen's layout unless the cover is transparent, and
// Back would then lay out all five tabs again. Screens there hide themselves instead.
const HIDES_COVERED_SCREENS = Platform.OS === "web";

function ScreenLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <HideableView isHidden={HIDES_COVERED_SCREENS && !isFocused} style={styles.screen}>
      {children}
    </HideableView>
  );
}

export function ScreenStack() {
  const { colors } = useTheme();
  return (
    <Stack
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      screenOptions={{
        headerShown: false,
        presentation: HIDES_COVERED_SCREENS ? "transparentModal" : "card",
        contentStyle: { backgroundColor: colors.page },
      }}
    />
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
