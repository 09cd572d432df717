import type { Observance } from "@pinegate/calendar";
import type { TFunction } from "i18next";

/** Returns the sentences that say why a date was moved, or that it may be. */
export function listDateNotes({ adjustment, provisional }: Observance, t: TFunction): string[] {
  return [
    ...(adjustment ? [t(`calendar.notes.${adjustment}`)] : []),
    ...(provisional ? [t("calendar.notes.provisional")] : []),
  ];
}
