import { useTranslation } from "react-i18next";

import { useFormatters } from "@/i18n/useFormatters";

import { RECORD_KINDS, type Records } from "../lib/records";
import { SummaryRow } from "./SummaryRow";

export function RecordCounts({ records }: { records: Records }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return RECORD_KINDS.filter((kind) => kind === "sessions" || records[kind].length > 0).map(
    (kind) => (
      <SummaryRow
        key={kind}
        label={t(`backup.records.${kind}`)}
        value={formatNumber(records[kind].length)}
        testID={`import-${kind}`}
      />
    ),
  );
}
