import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { SPACE } from "@/theme/tokens";

import { Page } from "../ui/page/Page";

type MeditationPageProps = {
  title: string;
  controls: ReactNode;
  children: ReactNode;
  testID: string;
};

/** Centres a meditation above its controls, which scroll with it when text is large. */
export function MeditationPage({ title, controls, children, testID }: MeditationPageProps) {
  const { isCompact } = useLayout();
  return (
    <Page title={title} parentRoute="/practice" footer={!isCompact && controls} testID={testID}>
      <View style={styles.content}>{children}</View>
      {isCompact && controls}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACE.xxl },
});
