import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { MessageCard } from "@/components/ui/message-card/MessageCard";
import { Page } from "@/components/ui/page/Page";
import { PillButton } from "@/components/ui/pill-button/PillButton";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Page title="Pinegate" parentRoute="/" testID="not-found-screen">
      <MessageCard glyph="map-pin" title={t("common.notFound.title")}>
        <PillButton
          variant="washed"
          label={t("common.notFound.action")}
          onPress={() => router.dismissTo("/")}
        />
      </MessageCard>
    </Page>
  );
}
