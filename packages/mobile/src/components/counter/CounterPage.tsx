import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { CONTENT_WIDTH, SPACE } from "@/theme/tokens";

import { PageHeader } from "../ui/page/PageHeader";

// A thumb that slides on the pad must not start iOS's full-screen back gesture.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

type CounterPageProps = {
  title: string;
  actions?: ReactNode;
  pad: ReactNode;
  children: ReactNode;
  testID: string;
};

/** A page whose `pad` never scrolls. The controls in `children` scroll below or beside it. */
export function CounterPage({ title, actions, pad, children, testID }: CounterPageProps) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <SafeAreaView role="main" style={styles.page} testID={testID}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <PageHeader title={title} parentRoute="/practice" actions={actions} />
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View style={styles.pad}>{pad}</View>
        <ScrollView
          style={isLandscape ? styles.landscapeControls : styles.controls}
          contentContainerStyle={styles.controlsContent}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden" },
  body: { flex: 1 },
  landscapeBody: { flexDirection: "row" },
  pad: { flex: 1, minHeight: "45%" },
  controls: { flexGrow: 0, maxHeight: "55%" },
  landscapeControls: { flexGrow: 0, width: 420, maxWidth: "50%" },
  controlsContent: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    gap: SPACE.md,
    width: "100%",
    maxWidth: CONTENT_WIDTH.regular,
    padding: SPACE.lg,
    paddingTop: SPACE.xs,
  },
});
