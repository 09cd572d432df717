import { SUPPORTED_RANGE } from "@pinegate/calendar";
import { parseIsoDate } from "@pinegate/calendar/civilDate";
import { useTranslation } from "react-i18next";

import { InfoNote } from "@/components/ui/info-note/InfoNote";
import { useFormatters } from "@/i18n/useFormatters";

export function OutOfRangeNote() {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const from = formatDigits(parseIsoDate(SUPPORTED_RANGE.from).year);
  const to = formatDigits(parseIsoDate(SUPPORTED_RANGE.to).year);
  return <InfoNote text={t("calendar.outOfRange", { from, to })} />;
}
