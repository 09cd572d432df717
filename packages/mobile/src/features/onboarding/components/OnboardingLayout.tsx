import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Emblem } from "@/components/emblem/Emblem";
import { AppText } from "@/components/ui/app-text/AppText";
import { useLayout } from "@/hooks/useLayout";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTENT_WIDTH, SPACE } from "@/theme/tokens";

type OnboardingLayoutProps = {
  stepIndex: number;
  stepCount: number;
  title: string;
  message: string;
  primaryAction: ReactNode;
  secondaryAction: ReactNode;
  children: ReactNode;
};

export function OnboardingLayout({
  stepIndex,
  stepCount,
  title,
  message,
  primaryAction,
  secondaryAction,
  children,
}: OnboardingLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // With large text, two pinned buttons would leave no room for the content.
  const { isCompact } = useLayout();
  return (
    <SafeAreaView role="main" style={styles.screen} testID="onboarding-screen">
      <ScrollView key={stepIndex} contentContainerStyle={[styles.column, styles.content]}>
        <View style={styles.header}>
          <Emblem size={104} />
          <AppText variant="captionBold" color="highlightText" align="center" style={styles.text}>
            {t("onboarding.progress", { step: stepIndex + 1, total: stepCount })}
          </AppText>
          <AppText role="heading" variant="title" align="center" style={styles.text}>
            {title}
          </AppText>
          <AppText color="muted" align="center" style={styles.text}>
            {message}
          </AppText>
        </View>
        {children}
        {isCompact && secondaryAction}
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.column}>
          {primaryAction}
          {!isCompact && secondaryAction}
        </View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: {
    alignSelf: "center",
    gap: SPACE.xs,
    width: "100%",
    maxWidth: CONTENT_WIDTH.regular,
    paddingHorizontal: SPACE.lg,
  },
  content: { gap: SPACE.xl, paddingTop: SPACE.section, paddingBottom: SPACE.xl },
  header: { alignItems: "center", gap: SPACE.sm },
  text: { alignSelf: "stretch" },
  footer: { paddingVertical: SPACE.md, borderTopWidth: 1, borderTopColor: colors.rule },
}));
