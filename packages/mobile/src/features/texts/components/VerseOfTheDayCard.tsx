import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable/AppPressable";
import { AppText } from "@/components/ui/app-text/AppText";
import { getLanguageProps } from "@/components/ui/app-text/getLanguageProps";
import { useLayout } from "@/hooks/useLayout";
import { RADIUS, SPACE, THEMES } from "@/theme/tokens";
import { ThemeContext } from "@/theme/useTheme";

import { useDailyExcerpt } from "../hooks/useLibrary";
import { FallbackLabel } from "./FallbackLabel";
import { LoadStatus } from "./LoadStatus";
import { ScriptureText } from "./ScriptureText";
import { TextDirectionView } from "./TextDirectionView";
import { VerseLandscape } from "./VerseLandscape";
import { VerseLine } from "./VerseLine";

const MAX_PROSE_LINES = 8;
const MIN_CARD_HEIGHT = 248;

export function VerseOfTheDayCard() {
  const { t } = useTranslation();
  const { isCompact, isWide } = useLayout();
  const verse = useDailyExcerpt();
  if (!verse.value) {
    return (
      <View style={styles.placeholder}>
        <LoadStatus loadable={verse} />
      </View>
    );
  }

  const { entry, excerpt, reference, route } = verse.value;
  const { language } = entry;
  const textProps = { language, fontSize: isWide ? 22 : 17 };
  return (
    <ThemeContext value={THEMES.dark}>
      <View style={styles.card}>
        <VerseLandscape />
        <View style={styles.header}>
          <AppText
            role="heading"
            aria-level={2}
            variant="captionBold"
            color="highlightText"
            style={styles.heading}
          >
            {t("texts.verseOfTheDay")}
          </AppText>
          <FallbackLabel entries={[entry]} />
        </View>
        <AppPressable
          {...getLanguageProps(language)}
          role="button"
          onPress={() => router.navigate(route)}
          style={({ pressed }) => [
            styles.button,
            isCompact && styles.compactButton,
            pressed && styles.pressed,
          ]}
          testID="verse-of-the-day"
        >
          <TextDirectionView language={language}>
            {excerpt.note ? (
              <AppText variant="caption" color="muted" language={language} style={styles.note}>
                {excerpt.note}
              </AppText>
            ) : null}
            {excerpt.kind === "verse" ? (
              excerpt.lines.map((line, index) => (
                <VerseLine key={index} text={line} {...textProps} />
              ))
            ) : (
              <ScriptureText
                text={excerpt.lines.join(" ")}
                numberOfLines={MAX_PROSE_LINES}
                {...textProps}
              />
            )}
            <AppText
              variant="label"
              language={language}
              style={styles.reference}
              testID="verse-reference"
            >
              {reference}
            </AppText>
          </TextDirectionView>
        </AppPressable>
      </View>
    </ThemeContext>
  );
}

// The card is a night scene in both themes.
const styles = StyleSheet.create({
  placeholder: { justifyContent: "center", minHeight: MIN_CARD_HEIGHT },
  card: {
    overflow: "hidden",
    borderRadius: RADIUS.card,
    backgroundColor: THEMES.dark.colors.brandWash,
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
    paddingTop: SPACE.xl,
    paddingHorizontal: SPACE.xl,
  },
  heading: { flexShrink: 1 },
  // The margin keeps the focus ring inside the clipped card.
  button: { margin: SPACE.xs, padding: SPACE.lg, paddingTop: SPACE.xs, borderRadius: RADIUS.field },
  compactButton: { paddingEnd: SPACE.xs },
  pressed: { opacity: 0.7 },
  note: { marginBottom: SPACE.sm },
  // The margins keep the verse above the moon and the reference beside it.
  reference: { marginTop: 58, marginEnd: 96 },
});
