import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Announcement } from "@/components/ui/announcement/Announcement";
import { AppText } from "@/components/ui/app-text/AppText";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useRuntime } from "@/hooks/useRuntime";
import { SPACE } from "@/theme/tokens";

import { getCustomChant, MAX_FILE_MEGABYTES } from "../store/customChant";

const ERROR_KEYS = {
  tooLarge: "chanting.tooLarge",
  unplayable: "chanting.unplayable",
  fileMissing: "chanting.fileMissing",
  saveFailed: "common.saveFailed",
} as const;

export function ChantSourcePicker() {
  const { t } = useTranslation();
  const { store, chooseFile, selectBuiltIn } = getCustomChant(useRuntime());
  const { file, isImporting, error } = useStore(store);
  const errorText = error ? t(ERROR_KEYS[error], { megabytes: MAX_FILE_MEGABYTES }) : "";
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t("chanting.title")}>
        <ListRow
          title={t("chanting.builtIn")}
          detail={t("chanting.builtInDetail")}
          isSelected={!file}
          onPress={selectBuiltIn}
          testID="chant-built-in"
        />
        {file && (
          <ListRow title={file.displayName} isSelected onPress={chooseFile} testID="chant-custom" />
        )}
      </View>
      <PillButton
        variant="washed"
        glyph="upload"
        label={t(isImporting ? "common.loading" : "chanting.chooseFile")}
        disabled={isImporting}
        onPress={chooseFile}
        testID="chant-choose-file"
      />
      {error && (
        <AppText variant="caption" color="critical" testID="chant-error">
          {errorText}
        </AppText>
      )}
      <Announcement text={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACE.sm, paddingBottom: SPACE.md } });
