import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row/ListRow";

import type { ObservanceDay } from "../lib/observanceDays";
import { ObservanceBadge } from "./ObservanceBadge";

type ObservanceDayRowProps = {
  day: ObservanceDay;
  title: string;
  details: string[];
  onPress: () => void;
  testID: string;
};

export function ObservanceDayRow({ day, details, ...rowProps }: ObservanceDayRowProps) {
  const { t } = useTranslation();
  const kind = day.observances[0]?.kind;
  const isProvisional = day.observances.some(({ provisional }) => provisional);
  return (
    <ListRow
      {...rowProps}
      leading={kind && <ObservanceBadge kind={kind} />}
      detail={[...details, ...(isProvisional ? [t("calendar.calculated")] : [])].join(" · ")}
    />
  );
}
