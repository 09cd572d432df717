import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { SPACE } from "@/theme/tokens";

import { AppText } from "../app-text/AppText";
import { GlyphBadge } from "../glyph/GlyphBadge";
import type { GlyphName } from "../glyph/glyphRegistry";
import { Panel } from "../panel/Panel";

type MessageCardProps = {
  glyph: GlyphName;
  title: string;
  message?: string;
  children?: ReactNode;
  testID?: string;
};

/** An empty, denied or error state. `children` holds its action. */
export function MessageCard({ glyph, title, message, children, testID }: MessageCardProps) {
  const { isCompact } = useLayout();
  return (
    <Panel style={[styles.card, isCompact && styles.compactCard]} testID={testID}>
      <GlyphBadge name={glyph} size={48} />
      <AppText variant="subheading" align="center" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", padding: SPACE.xxl },
  compactCard: { paddingHorizontal: SPACE.sm },
  text: { alignSelf: "stretch" },
});
