import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { COLLECTION_IDS } from "@/lib/texts/textItem";

import { COLLECTION_GLYPHS } from "../data/collectionGlyphs";

export function CollectionList() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {COLLECTION_IDS.map((id) => (
        <ListRow
          key={id}
          glyph={COLLECTION_GLYPHS[id]}
          title={t(`texts.collections.${id}.title`)}
          detail={t(`texts.collections.${id}.detail`)}
          onPress={() => router.navigate(`/texts/${id}`)}
          testID={`collection-${id}`}
        />
      ))}
    </RowGroup>
  );
}
