import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { GlyphName } from "@/components/ui/glyph/glyphRegistry";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { Page } from "@/components/ui/page/Page";
import { LANGUAGE_NAMES } from "@/i18n/languages";
import { useLanguage } from "@/i18n/useLanguage";

type ScreenRowProps = {
  screen: "settings" | "reminders" | "languages" | "backup" | "subscription" | "about";
  glyph: GlyphName;
  detail?: string;
};

function ScreenRow({ screen, glyph, detail }: ScreenRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      glyph={glyph}
      title={t(`common.screens.${screen}`)}
      detail={detail}
      onPress={() => router.navigate(`/${screen}`)}
      testID={`more-${screen}`}
    />
  );
}

export function MoreScreen({ banner }: { banner: ReactNode }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Page title={t("common.screens.more")} testID="more-screen">
      <RowGroup>
        <ScreenRow screen="settings" glyph="settings" detail={t("more.settings")} />
        <ScreenRow screen="reminders" glyph="bell" detail={t("more.reminders")} />
        <ScreenRow screen="languages" glyph="languages" detail={LANGUAGE_NAMES[language]} />
        <ScreenRow screen="backup" glyph="download" detail={t("more.backup")} />
      </RowGroup>
      <RowGroup>
        <ScreenRow screen="subscription" glyph="heart" />
        <ScreenRow screen="about" glyph="info" />
      </RowGroup>
      {banner}
    </Page>
  );
}
