import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable/AppPressable";
import { AppText } from "@/components/ui/app-text/AppText";
import { Glyph } from "@/components/ui/glyph/Glyph";
import { useLayout } from "@/hooks/useLayout";
import type { CatalogueEntry } from "@/lib/texts/textItem";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { PRESSED_TRANSFORM, RADIUS, SPACE } from "@/theme/tokens";

type AdjacentTextsProps = {
  previous?: CatalogueEntry;
  next?: CatalogueEntry;
  onSelect: (textId: string) => void;
};

export function AdjacentTexts({ onSelect, ...entries }: AdjacentTextsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <View style={[styles.links, !isCompact && styles.row]}>
      {(["previous", "next"] as const).map((direction) => {
        const entry = entries[direction];
        if (!entry) return null;
        const isNext = direction === "next";
        return (
          <AppPressable
            key={direction}
            role="button"
            onPress={() => onSelect(entry.id)}
            style={({ pressed }) => [
              styles.link,
              !isCompact && styles.half,
              pressed && styles.pressed,
            ]}
            testID={`reader-${direction}`}
          >
            <View style={styles.label}>
              {!isNext && <Glyph name="chevron-left" size={16} color="brand" />}
              <AppText variant="captionBold" color="brand">
                {t(`texts.${direction}`)}
              </AppText>
              {isNext && <Glyph name="chevron-right" size={16} color="brand" />}
            </View>
            <AppText
              variant="scriptureTitle"
              fontSize={15}
              align="center"
              language={entry.language}
            >
              {entry.title}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  links: { gap: SPACE.md },
  row: { flexDirection: "row" },
  link: {
    gap: SPACE.xs,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.panel,
    boxShadow: shadows.card,
  },
  half: { flex: 1 },
  pressed: { backgroundColor: colors.brandWash, transform: PRESSED_TRANSFORM },
  label: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 2 },
}));
