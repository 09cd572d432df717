import { useState } from "react";

import { AppText } from "@/components/ui/app-text/AppText";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { Sheet } from "@/components/ui/sheet/Sheet";

import LICENCES from "../data/licences.json";

/** Browsers do not wrap at the slash of a scoped package, so this adds a zero-width space. */
function allowBreakAfterScope(packageName: string): string {
  return packageName.replace("/", "/\u200b");
}

export function LicenceList() {
  const [selected, setSelected] = useState<(typeof LICENCES)[number] | null>(null);
  return (
    <>
      <RowGroup>
        {LICENCES.map((entry) => (
          <ListRow
            key={entry.name}
            title={allowBreakAfterScope(entry.name)}
            titleLanguage="en"
            detail={entry.licence}
            detailLanguage="en"
            onPress={() => setSelected(entry)}
          />
        ))}
      </RowGroup>
      {selected && (
        <Sheet isOpen title={selected.name} onClose={() => setSelected(null)}>
          <AppText variant="caption" language="en">
            {selected.text}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
