import { useTranslation } from "react-i18next";

import { MessageCard } from "@/components/ui/message-card/MessageCard";
import { Page } from "@/components/ui/page/Page";

import { CollectionList } from "./CollectionList";

export function MissingTextPage() {
  const { t } = useTranslation();
  return (
    <Page title={t("common.screens.texts")} parentRoute="/texts" testID="missing-text-screen">
      <MessageCard glyph="book-open" title={t("common.notFound.title")} />
      <CollectionList />
    </Page>
  );
}
