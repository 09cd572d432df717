import type { ReactNode } from "react";

import { AppText } from "@/components/ui/app-text/AppText";
import { Panel } from "@/components/ui/panel/Panel";
import { createThemedStyles } from "@/theme/createThemedStyles";

type WarningCardProps = { message: string; children: ReactNode; testID: string };

export function WarningCard({ message, children, testID }: WarningCardProps) {
  const styles = useStyles();
  return (
    <Panel style={styles.card} testID={testID}>
      <AppText role="alert" aria-live="polite" variant="label">
        {message}
      </AppText>
      {children}
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.highlightWash },
}));
