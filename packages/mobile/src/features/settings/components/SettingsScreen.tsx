import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";
import { Panel } from "@/components/ui/panel/Panel";
import { Section } from "@/components/ui/section/Section";
import { Segments } from "@/components/ui/segments/Segments";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";
import { THEME_PREFERENCES } from "@/store/settings";

/** `children` holds the groups that other features own. */
export function SettingsScreen({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const theme = useSetting("theme");
  const updateSettings = useUpdateSettings();
  return (
    <Page title={t("common.screens.settings")} parentRoute="/more" testID="settings-screen">
      <Section title={t("settings.theme")}>
        <Panel>
          <Segments
            label={t("settings.theme")}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={theme}
            onChange={(preference) => updateSettings({ theme: preference })}
            testIDPrefix="settings-theme"
          />
        </Panel>
      </Section>
      {children}
    </Page>
  );
}
