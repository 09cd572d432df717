import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/hooks/useLayout";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTENT_WIDTH, RADIUS, SPACE } from "@/theme/tokens";

import { AppText } from "../app-text/AppText";
import { Overlay } from "../overlay/Overlay";
import { RoundButton } from "../round-button/RoundButton";

type SheetProps = {
  isOpen: boolean;
  title: string;
  titleLanguage?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays below the scrolling content, unless large text leaves no room for that. */
  footer?: ReactNode;
  testID?: string;
};

export function Sheet({
  isOpen,
  title,
  titleLanguage,
  onClose,
  children,
  footer,
  testID,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const insets = useSafeAreaInsets();
  const isFooterPinned = footer !== undefined && !isCompact;
  const bottomPadding = { paddingBottom: SPACE.xl + insets.bottom };
  return (
    <Overlay isOpen={isOpen} label={title} onClose={onClose}>
      <View style={styles.sheet} testID={testID}>
        <View style={styles.header}>
          <AppText
            role="heading"
            aria-level={2}
            variant={isCompact ? "label" : "heading"}
            language={titleLanguage}
            style={styles.title}
          >
            {title}
          </AppText>
          <RoundButton glyph="x" label={t("common.close")} onPress={onClose} testID="sheet-close" />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !isFooterPinned && bottomPadding]}
        >
          {children}
          {!isFooterPinned && footer}
        </ScrollView>
        {isFooterPinned && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  sheet: {
    alignSelf: "center",
    marginTop: "auto",
    width: "100%",
    maxWidth: CONTENT_WIDTH.regular,
    maxHeight: "85%",
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACE.md,
    paddingStart: SPACE.xl,
    paddingEnd: SPACE.sm,
  },
  title: { flex: 1, minWidth: 0 },
  content: {
    gap: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
    paddingHorizontal: SPACE.xl,
  },
  footer: {
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.xl,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
