import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable/AppPressable";
import { AppText } from "@/components/ui/app-text/AppText";
import { GlyphBadge } from "@/components/ui/glyph/GlyphBadge";
import { useLayout } from "@/hooks/useLayout";
import { useFormatters } from "@/i18n/useFormatters";
import type { NarrationId } from "@/services/audio/sounds";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { PRESSED_TRANSFORM, RADIUS, SPACE } from "@/theme/tokens";

import { GUIDED_MEDITATIONS } from "../data/guidedMeditations";
import { GuidedArtwork } from "./GuidedArtwork";

type GuidedCardProps = { meditationId: NarrationId; disabled: boolean; onPress: () => void };

export function GuidedCard({ meditationId, disabled, onPress }: GuidedCardProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { isCompact } = useLayout();
  const styles = useStyles();

  return (
    <AppPressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      testID={`guided-${meditationId}`}
      style={({ pressed }) => [styles.card, pressed && styles.pressed, disabled && styles.disabled]}
    >
      <View aria-hidden style={styles.artwork}>
        <GuidedArtwork meditationId={meditationId} />
      </View>
      <View style={styles.row}>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant={isCompact ? "label" : "subheading"} style={styles.title}>
              {t(`guided.${meditationId}.title`)}
            </AppText>
            <AppText variant="captionBold" color="brand">
              {formatDuration(GUIDED_MEDITATIONS[meditationId].durationSec)}
            </AppText>
          </View>
          <AppText variant="caption" color="muted">
            {t(`guided.${meditationId}.about`)}
          </AppText>
        </View>
        {!isCompact && <GlyphBadge name="play" size={44} />}
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.panel, boxShadow: shadows.card },
  pressed: { backgroundColor: colors.raised, transform: PRESSED_TRANSFORM },
  disabled: { opacity: 0.5 },
  artwork: {
    overflow: "hidden",
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
    backgroundColor: colors.brandWash,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.lg },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.sm },
  title: { maxWidth: "100%" },
}));
