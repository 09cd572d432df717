import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { getLanguageProps } from "@/components/ui/app-text/getLanguageProps";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { useRowStyles } from "@/components/ui/list-row/useRowStyles";
import { useLayout } from "@/hooks/useLayout";
import type { CatalogueEntry } from "@/lib/texts/textItem";
import { createThemedStyles } from "@/theme/createThemedStyles";

import { ScriptureText } from "./ScriptureText";
import { TextDirectionView } from "./TextDirectionView";

type ContentsListProps = {
  entries: CatalogueEntry[];
  currentId?: string;
  onSelect: (textId: string) => void;
};

export function ContentsList({ entries, currentId, onSelect }: ContentsListProps) {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <RowGroup>
      {entries.map(({ id, language, title, originalTitle, reference }, index) => (
        <TextDirectionView key={id} language={language}>
          <Pressable
            {...getLanguageProps(language)}
            role="button"
            aria-current={id === currentId}
            onPress={() => onSelect(id)}
            style={({ pressed }) => [
              rowStyles.row,
              id === currentId && styles.current,
              pressed && rowStyles.pressed,
            ]}
            testID={`text-${id}`}
          >
            {!isCompact && (
              <ScriptureText
                text={String(index + 1)}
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
                {`${originalTitle} · ${reference.replace(" ", "\u00A0")}`}
              </AppText>
            </View>
          </Pressable>
        </TextDirectionView>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  current: { backgroundColor: colors.brandWash },
  number: { minWidth: 24 },
  titles: { flex: 1, gap: 2 },
}));
