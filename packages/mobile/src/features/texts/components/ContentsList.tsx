import { RowGroup } from "@/components/ui/list-row/RowGroup";
import type { CatalogueEntry } from "@/lib/texts/textItem";

import { useStagedItems } from "../hooks/useStagedItems";
import { ContentsRow } from "./ContentsRow";

type ContentsListProps = {
  entries: CatalogueEntry[];
  currentId?: string;
  onSelect: (textId: string) => void;
};

/** Fills a phone's screen. */
const INITIAL_ROW_COUNT = 12;

export function ContentsList({ entries, currentId, onSelect }: ContentsListProps) {
  const stagedEntries = useStagedItems(entries, INITIAL_ROW_COUNT);
  return (
    <RowGroup>
      {stagedEntries.map((entry, index) => (
        <ContentsRow
          key={entry.id}
          entry={entry}
          rowNumber={index + 1}
          isCurrent={entry.id === currentId}
          onSelect={onSelect}
        />
      ))}
    </RowGroup>
  );
}
