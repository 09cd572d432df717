import { View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable/AppPressable";
import { AppText } from "@/components/ui/app-text/AppText";
import { getInheritedLanguageProps } from "@/components/ui/app-text/getLanguageProps";
import { useRowStyles } from "@/components/ui/list-row/useRowStyles";
import { useLayout } from "@/hooks/useLayout";
import type { CatalogueEntry } from "@/lib/texts/textItem";
import { createThemedStyles } from "@/theme/createThemedStyles";

import { ScriptureText } from "./ScriptureText";
import { TextDirectionView } from "./TextDirectionView";

type ContentsRowProps = {
  entry: CatalogueEntry;
  rowNumber: number;
  isCurrent: boolean;
  onSelect: (textId: string) => void;
};

function preventLineBreaks(reference: string): string {
  return reference.replace(" ", "\u00A0").replace("–", "–\u2060");
}

export function ContentsRow({ entry, rowNumber, isCurrent, onSelect }: ContentsRowProps) {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { id, language, title, originalTitle, reference } = entry;
  return (
    <TextDirectionView language={language}>
      <AppPressable
        {...getInheritedLanguageProps(language)}
        role="button"
        aria-current={isCurrent}
        onPress={() => onSelect(id)}
        style={({ pressed }) => [
          rowStyles.row,
          isCurrent && styles.current,
          pressed && rowStyles.pressed,
        ]}
        testID={`text-${id}`}
      >
        {!isCompact && (
          <ScriptureText
            text={String(rowNumber)}
            language={language}
            fontSize={15}
            color="highlightText"
            align="center"
            style={styles.number}
          />
        )}
        <View style={styles.titles}>
          <AppText variant="scriptureTitle" language={language} fontSize={17}>
            {title}
          </AppText>
          <AppText variant="caption" color="muted" language="en">
            {`${originalTitle} · ${preventLineBreaks(reference)}`}
          </AppText>
        </View>
      </AppPressable>
    </TextDirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  current: { backgroundColor: colors.brandWash },
  number: { minWidth: 24 },
  titles: { flex: 1, gap: 2 },
}));
