import { type ComponentProps, type ComponentRef, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Section } from "@/components/ui/section/Section";
import { SPACE } from "@/theme/tokens";

import { ContentsList } from "../ContentsList";

const ROWS_ABOVE_CURRENT = 3;

export function ContentsSidebar(props: ComponentProps<typeof ContentsList>) {
  const { entries, currentId } = props;
  const { t } = useTranslation();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  // Rows are close enough in height for the average to bring the current one into view.
  function scrollToCurrent(_width: number, contentHeight: number): void {
    const firstIndex = entries.findIndex(({ id }) => id === currentId) - ROWS_ABOVE_CURRENT;
    const y = (Math.max(0, firstIndex) * contentHeight) / entries.length;
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={scrollToCurrent}
      style={styles.sidebar}
      contentContainerStyle={styles.content}
      testID="reader-contents"
    >
      <Section title={t("texts.contents")}>
        <ContentsList {...props} />
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sidebar: { flexGrow: 0, width: "30%" },
  content: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.lg },
});
