import type { ComponentProps } from "react";

import { AppText } from "@/components/ui/app-text/AppText";
import { createThemedStyles } from "@/theme/createThemedStyles";

import { splitByMatches } from "../lib/search/matches";

export type ScriptureTextProps = Omit<ComponentProps<typeof AppText>, "variant" | "children"> & {
  text: string;
  language: string;
  fontSize: number;
  /** The search terms to highlight. */
  terms?: string[];
};

export function ScriptureText({ text, terms = [], ...textProps }: ScriptureTextProps) {
  const styles = useStyles();
  const { language, fontSize } = textProps;
  return (
    <AppText variant="scripture" {...textProps}>
      {splitByMatches(text, terms).map((segment) =>
        segment.isMatch ? (
          <AppText
            key={segment.start}
            variant="scripture"
            color="highlightText"
            language={language}
            fontSize={fontSize}
            style={styles.match}
            testID="search-match"
          >
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { backgroundColor: colors.highlightWash },
}));
