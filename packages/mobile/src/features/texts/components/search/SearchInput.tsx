import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { getInheritedLanguageProps } from "@/components/ui/app-text/getLanguageProps";
import { getTextStyle } from "@/components/ui/app-text/getTextStyle";
import { Glyph } from "@/components/ui/glyph/Glyph";
import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { useBlockReload } from "@/hooks/useBlockReload";
import { useLayout } from "@/hooks/useLayout";
import { useLanguage } from "@/i18n/useLanguage";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTROL_SIZE, RADIUS, SPACE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

type SearchInputProps = {
  value: string;
  onChange: (value: string) => void;
  onFocus: () => void;
  onSubmit: () => void;
};

export function SearchInput({ value, onChange, onFocus, onSubmit }: SearchInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const language = useLanguage();
  const { isCompact } = useLayout();
  useBlockReload(useIsFocused() && value !== "");
  return (
    <View>
      <TextInput
        aria-label={t("texts.search.label")}
        placeholder={t("texts.search.label")}
        placeholderTextColor={colors.muted}
        selectionColor={colors.brand}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        // An empty field has no direction of its own from which to align the placeholder.
        {...(value === "" && getInheritedLanguageProps(language))}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        onSubmitEditing={onSubmit}
        style={[getTextStyle("body", language, isCompact ? 13 : 17), styles.input]}
        testID="texts-search"
      />
      <View style={[styles.accessory, styles.icon]}>
        <Glyph name="search" color="muted" />
      </View>
      {value ? (
        <View style={[styles.accessory, styles.clear]}>
          <RoundButton glyph="x" label={t("texts.search.clear")} onPress={() => onChange("")} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: CONTROL_SIZE.regular + SPACE.xs,
    paddingHorizontal: CONTROL_SIZE.regular,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
    color: colors.text,
  },
  accessory: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  icon: { start: SPACE.lg, pointerEvents: "none" },
  clear: { end: 2 },
}));
