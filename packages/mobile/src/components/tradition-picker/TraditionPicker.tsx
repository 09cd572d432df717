import { getTradition, TRADITION_IDS, type TraditionId } from "@pinegate/calendar/traditions";
import { useTranslation } from "react-i18next";

import { groupBy } from "@/lib/groupBy";

import { ChipGroup } from "../ui/chip/ChipGroup";
import { Section } from "../ui/section/Section";

type TraditionPickerProps = { value: TraditionId; onChange: (traditionId: TraditionId) => void };

const TRADITIONS_BY_FAMILY = [...groupBy(TRADITION_IDS.map(getTradition), ({ family }) => family)];

export function TraditionPicker({ value, onChange }: TraditionPickerProps) {
  const { t } = useTranslation();
  return TRADITIONS_BY_FAMILY.map(([family, traditions]) => (
    <Section key={family} title={t(`traditions.families.${family}`)}>
      <ChipGroup
        label={t(`traditions.families.${family}`)}
        options={traditions.map(({ id, nameKey }) => ({ value: id, label: t(nameKey) }))}
        value={value}
        onChange={onChange}
        isJustified
        testIDPrefix="tradition"
      />
    </Section>
  ));
}
