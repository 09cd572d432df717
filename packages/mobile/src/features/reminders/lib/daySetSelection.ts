import { type DaySetId, getDaySets, type TraditionId } from "@pinegate/calendar";

import type { ReminderSettings } from "@/store/reminderSettings";

export function getSelectedDaySetIds(
  settings: ReminderSettings,
  traditionId: TraditionId,
): DaySetId[] {
  const defaultSets = getDaySets(traditionId).filter(({ isDefault }) => isDefault);
  return settings.daySetIdsByTradition[traditionId] ?? defaultSets.map(({ id }) => id);
}

export function setDaySetSelected(
  settings: ReminderSettings,
  traditionId: TraditionId,
  daySetId: DaySetId,
  isSelected: boolean,
): ReminderSettings {
  const otherIds = getSelectedDaySetIds(settings, traditionId).filter((id) => id !== daySetId);
  const daySetIds = isSelected ? [...otherIds, daySetId] : otherIds;
  return {
    ...settings,
    daySetIdsByTradition: { ...settings.daySetIdsByTradition, [traditionId]: daySetIds },
  };
}
