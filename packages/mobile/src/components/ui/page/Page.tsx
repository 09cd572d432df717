import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "@/hooks/useLayout";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTENT_WIDTH, SPACE } from "@/theme/tokens";

import { PageHeader, type PageHeaderProps } from "./PageHeader";

type PageProps = PageHeaderProps & {
  children?: ReactNode;
  /** Stays below the scrolling content, for the page's main action. */
  footer?: ReactNode;
  /** `wide` suits content that uses two columns in a wide window. */
  width?: keyof typeof CONTENT_WIDTH;
  /** Pass false when `children` has its own scroll view. */
  isScrollable?: boolean;
  testID: string;
};

export function Page({
  children,
  footer,
  width = "regular",
  isScrollable = true,
  testID,
  ...headerProps
}: PageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isPushed = headerProps.parentRoute !== undefined;
  const column = [styles.column, { maxWidth: CONTENT_WIDTH[isWide ? width : "regular"] }];
  // The tab bar already covers the bottom inset of a tab page.
  const safeArea = {
    paddingTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
    paddingBottom: isPushed ? insets.bottom : 0,
  };
  const header = <PageHeader {...headerProps} />;
  const content = (
    <>
      {!isPushed && header}
      {children}
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={[styles.fill, safeArea]} testID={testID}>
        {isPushed && <View style={column}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content, styles.scrollContent]}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[column, styles.content, styles.fill]}>{content}</View>
        )}
        {footer && (
          <View style={styles.footerEdge}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { alignSelf: "center", width: "100%" },
  content: { gap: SPACE.lg, paddingTop: SPACE.xs, paddingHorizontal: SPACE.lg },
  scrollContent: { flexGrow: 1, paddingBottom: SPACE.xxl },
  footerEdge: { borderTopWidth: 1, borderTopColor: colors.rule },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
