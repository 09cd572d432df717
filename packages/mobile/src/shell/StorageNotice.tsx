import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import * as v from "valibot";
import { useStore } from "zustand";

import { AlertText } from "@/components/ui/announcement/AlertText";
import { ButtonRow } from "@/components/ui/pill-button/ButtonRow";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useDocument } from "@/hooks/useDocument";
import { useRuntime } from "@/hooks/useRuntime";
import type { StorageFailure } from "@/store/storageHealth";
import type { DocumentDefinition } from "@/store/storedDocument";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CONTENT_WIDTH, RADIUS, SPACE } from "@/theme/tokens";

// Corrupt values stay in storage, so without this list they would be reported on every launch.
const REPORTED_KEYS_DOCUMENT: DocumentDefinition<string[]> = {
  keyPrefix: "reported-corrupt-keys/v1",
  schema: v.array(v.string()),
  defaultValue: [],
};

export function StorageNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { storageHealth } = useRuntime();
  const reportedKeys = useDocument(REPORTED_KEYS_DOCUMENT);
  const [dismissedFailures, setDismissedFailures] = useState<StorageFailure[]>([]);
  const failures = useStore(storageHealth.store, (state) => state.failures);

  const latestFailure = failures
    .filter((failure) => !dismissedFailures.includes(failure))
    .filter(
      ({ key, kind }) =>
        kind !== "corrupt" || (reportedKeys.isLoaded && !reportedKeys.value.includes(key)),
    )
    .at(-1);
  if (!latestFailure) return null;

  function dismissNotice(): void {
    setDismissedFailures(failures);
    if (latestFailure?.kind !== "corrupt") return;
    const corruptKeys = failures.filter(({ kind }) => kind === "corrupt").map(({ key }) => key);
    void reportedKeys.update((keys) => [...new Set([...keys, ...corruptKeys])]);
  }

  function openBackup(): void {
    dismissNotice();
    router.navigate("/backup");
  }

  return (
    <View style={[styles.notice, { top: insets.top + SPACE.sm }]} testID="storage-notice">
      <ScrollView contentContainerStyle={styles.content}>
        <AlertText aria-live="assertive">{t(`common.storage.${latestFailure.kind}`)}</AlertText>
        <ButtonRow>
          <PillButton variant="outlined" label={t("common.close")} onPress={dismissNotice} />
          {latestFailure.kind === "corrupt" ? (
            <PillButton label={t("common.screens.backup")} onPress={openBackup} />
          ) : (
            <PillButton
              label={t("common.retry")}
              onPress={storageHealth.retryFailures}
              testID="storage-retry"
            />
          )}
        </ButtonRow>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  notice: {
    position: "absolute",
    alignSelf: "center",
    width: "94%",
    maxWidth: CONTENT_WIDTH.regular,
    maxHeight: "70%",
    borderRadius: RADIUS.card,
    backgroundColor: colors.criticalWash,
    boxShadow: shadows.floating,
  },
  content: { gap: SPACE.md, padding: SPACE.lg },
}));
