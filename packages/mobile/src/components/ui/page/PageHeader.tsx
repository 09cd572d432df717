import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useGoBack } from "@/hooks/useGoBack";
import { useLayout } from "@/hooks/useLayout";
import { CONTROL_SIZE, SPACE } from "@/theme/tokens";

import { AppText } from "../app-text/AppText";
import { RoundButton } from "../round-button/RoundButton";

export type PageHeaderProps = {
  title: string;
  titleLanguage?: string;
  subtitle?: string;
  /** Makes this a pushed page. Back opens this route when there is no history. */
  parentRoute?: Href;
  actions?: ReactNode;
};

export function PageHeader({
  title,
  titleLanguage,
  subtitle,
  parentRoute,
  actions,
}: PageHeaderProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const goBack = useGoBack(parentRoute ?? "/");

  if (parentRoute) {
    return (
      <View style={styles.pushedHeader}>
        <RoundButton
          glyph="chevron-left"
          label={t("common.back")}
          onPress={goBack}
          testID="page-back"
        />
        <AppText
          role="heading"
          variant={isCompact ? "captionBold" : "heading"}
          align="center"
          language={titleLanguage}
          style={styles.pushedTitle}
        >
          {title}
        </AppText>
        <View style={[styles.actions, !isCompact && styles.backButtonBalance]}>{actions}</View>
      </View>
    );
  }
  return (
    <View style={styles.tabHeader}>
      <View style={styles.tabTitle}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  pushedHeader: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, padding: SPACE.sm },
  pushedTitle: { flex: 1, minWidth: 0 },
  backButtonBalance: { minWidth: CONTROL_SIZE.regular },
  tabHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
    minHeight: CONTROL_SIZE.regular,
    marginTop: SPACE.md,
  },
  tabTitle: { maxWidth: "100%" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.xs,
    maxWidth: "100%",
  },
});
