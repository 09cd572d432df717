import { isSupportedDate, type TraditionId } from "@pinegate/calendar";
import { parseIsoDate } from "@pinegate/calendar/civilDate";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { useServices } from "@/hooks/useRuntime";
import { useFormatters } from "@/i18n/useFormatters";
import { getFirstDate, type IsoMonth } from "@/lib/isoMonth";
import { showSnack } from "@/store/snackStore";

import { buildYearIcs } from "../lib/buildYearIcs";

type CalendarActionsProps = { traditionId: TraditionId; month: IsoMonth };

export function CalendarActions({ traditionId, month }: CalendarActionsProps) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const { files } = useServices();
  const firstDate = getFirstDate(month);
  const { year } = parseIsoDate(firstDate);

  function exportYear(): void {
    files
      .saveTextFile(buildYearIcs(traditionId, year, Date.now(), t))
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
      {isSupportedDate(firstDate) && (
        <ListRow
          glyph="share-2"
          title={t("calendar.export.title", { year: formatDigits(year) })}
          detail={t("calendar.export.detail")}
          onPress={exportYear}
          testID="calendar-export"
        />
      )}
    </RowGroup>
  );
}
