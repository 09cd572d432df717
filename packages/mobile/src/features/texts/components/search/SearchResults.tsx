import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Announcement } from "@/components/ui/announcement/Announcement";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { MessageCard } from "@/components/ui/message-card/MessageCard";
import { PillButton } from "@/components/ui/pill-button/PillButton";

import { useSearchIndexLoader } from "../../hooks/useLibrary";
import { useLoadedValue } from "../../hooks/useLoadedValue";
import { searchTexts } from "../../lib/search/searchTexts";
import { FallbackLabel } from "../FallbackLabel";
import { LoadStatus } from "../LoadStatus";
import { PassagePreview } from "../PassagePreview";

const PAGE_SIZE = 25;

export function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const index = useLoadedValue(useSearchIndexLoader());
  const [paging, setPaging] = useState({ query, visibleCount: PAGE_SIZE });
  if (!index.value) return <LoadStatus loadable={index} />;

  const hits = searchTexts(index.value, query);
  const visibleCount = paging.query === query ? paging.visibleCount : PAGE_SIZE;
  const summary = t("texts.search.total", { total: hits.length });
  return (
    <>
      <FallbackLabel entries={hits.map(({ record }) => record.entry)} />
      {hits.length === 0 ? (
        <MessageCard
          glyph="search"
          title={t("texts.search.emptyTitle")}
          message={t("texts.search.emptyMessage", { example: "Dhp\u00A0183" })}
          testID="search-empty"
        />
      ) : (
        <RowGroup title={summary}>
          {hits
            .slice(0, visibleCount)
            .map(({ record: { entry, passage }, field, query: matchedQuery }) => (
              <PassagePreview
                key={`${entry.id}:${passage?.number}`}
                entry={entry}
                passageNumber={passage?.number}
                text={field.text}
                language={field.language}
                query={matchedQuery}
                testID="search-result"
              />
            ))}
        </RowGroup>
      )}
      {hits.length > visibleCount && (
        <PillButton
          variant="washed"
          label={t("texts.search.showMore")}
          onPress={() => setPaging({ query, visibleCount: visibleCount + PAGE_SIZE })}
        />
      )}
      <Announcement text={summary} />
    </>
  );
}
