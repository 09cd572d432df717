import type { TraditionId } from "@pinegate/calendar";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { useServices } from "@/hooks/useRuntime";
import { useFormatters } from "@/i18n/useFormatters";
import { showSnack } from "@/store/snackStore";

import { buildYearIcs } from "../lib/buildYearIcs";

type CalendarActionsProps = {
  traditionId: TraditionId;
  /** null outside the supported range. */
  exportYear: number | null;
};

export function CalendarActions({ traditionId, exportYear }: CalendarActionsProps) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const { files } = useServices();

  function saveIcsFile(year: number): void {
    const file = buildYearIcs(traditionId, year, Date.now(), t);
    files
      .saveTextFile(file)
      .then((outcome) => outcome === "saved" && showSnack({ text: t("common.done") }))
      .catch(() => showSnack({ text: t("common.saveFailed") }));
  }

  return (
    <RowGroup>
      <ListRow
        glyph="bell"
        title={t("common.screens.reminders")}
        onPress={() => router.navigate("/reminders")}
        testID="calendar-reminders"
      />
      {exportYear !== null && (
        <ListRow
          glyph="share-2"
          title={t("calendar.export.title", { year: formatDigits(exportYear) })}
          detail={t("calendar.export.detail")}
          onPress={() => saveIcsFile(exportYear)}
          testID="calendar-export"
        />
      )}
    </RowGroup>
  );
}
