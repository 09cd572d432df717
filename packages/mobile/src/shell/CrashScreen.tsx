import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { MessageCard } from "@/components/ui/message-card/MessageCard";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { SPACE } from "@/theme/tokens";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MessageCard
        glyph="circle-alert"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        testID="crash-screen"
      >
        <PillButton variant="washed" label={t("common.retry")} onPress={retry} />
      </MessageCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.section },
});
