import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Emblem } from "@/components/emblem/Emblem";
import { AppText } from "@/components/ui/app-text/AppText";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { Page } from "@/components/ui/page/Page";
import { Panel } from "@/components/ui/panel/Panel";
import { SPACE } from "@/theme/tokens";

const TOPICS = [
  { titleKey: "about.privacy.title", bodyKey: "about.privacy.body" },
  { titleKey: "about.dates.title", bodyKey: "about.dates.body" },
  { titleKey: "about.texts.title", bodyKey: "about.texts.body" },
  { titleKey: "common.screens.languages", bodyKey: "more.translationNote" },
  { titleKey: "about.sounds.title", bodyKey: "about.sounds.body" },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("common.screens.about")} parentRoute="/more" testID="about-screen">
      <View style={styles.header}>
        <Emblem size={96} />
        <AppText variant="title" language="en">
          Pinegate
        </AppText>
        <AppText variant="caption" color="muted">
          {t("about.version", { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
      {TOPICS.map(({ titleKey, bodyKey }) => (
        <Panel key={titleKey} style={styles.topic}>
          <AppText role="heading" aria-level={2} variant="subheading">
            {t(titleKey)}
          </AppText>
          <AppText color="muted">{t(bodyKey)}</AppText>
        </Panel>
      ))}
      <RowGroup>
        <ListRow
          title={t("about.licences")}
          onPress={() => router.navigate("/licences")}
          testID="about-licences"
        />
      </RowGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: SPACE.xs },
  topic: { gap: SPACE.xs },
});
