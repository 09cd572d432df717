import { useLocales } from "expo-localization";

const MONDAY = 1;

/** expo-localization reports no first weekday in browsers. Intl counts Sunday as 7. */
export function useFirstWeekday(): number {
  const locale = new Intl.Locale(useLocales()[0].languageTag);
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
