import type { IsoDate } from "../civilDate";
import type { Month } from "../engines/calendar";
import { getItem } from "../getItem";
import { getTradition, type Tradition, type TraditionId } from "../traditions";
import { getCalendarDay, type CalendarDay } from "./calendarDay";
import { getAnimalIndex, getElementIndex, type Era } from "./dateStyle";
import { getDateStyle } from "./getDateStyle";

const ELEMENTS = ["wood", "fire", "earth", "iron", "water"] as const;
const ANIMALS = [
  "rat",
  "ox",
  "tiger",
  "rabbit",
  "dragon",
  "snake",
  "horse",
  "goat",
  "monkey",
  "rooster",
  "dog",
  "pig",
] as const;
const MONTH_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

type Animal = (typeof ANIMALS)[number] | "buffalo" | "cat" | "sheep" | "bird" | "boar";

type LunarTextKey =
  | `lunar.${"date" | "waxingDate" | "waningDate" | "doubledDate"}`
  | `lunar.${"month" | "leapMonth" | "namedLeapMonth"}`
  | `lunar.months.${"burmese" | "sinhala"}.${(typeof MONTH_NUMBERS)[number]}`
  | `lunar.eras.${Era["id"]}`
  | `lunar.animals.${Animal}`
  | `lunar.elements.${(typeof ELEMENTS)[number]}`;

type Translate = (key: LunarTextKey, values: Record<string, string | number>) => string;

type LunarDateDescription = {
  /** Such as "Month 6, day 15 of the waxing moon". */
  date: string;
  /** Such as "Buddhist Era 2570" and "Year of the Goat". */
  yearLabels: string[];
};

function getLocalAnimals({ id, family }: Tradition): Partial<Record<Animal, Animal>> {
  if (id === "vietnam") return { ox: "buffalo", rabbit: "cat" };
  if (id === "japan") return { goat: "sheep", pig: "boar" };
  return family === "tibetan" ? { goat: "sheep", rooster: "bird" } : {};
}

function describeMonth({ lunarStyle }: Tradition, month: Month, translate: Translate): string {
  if (lunarStyle !== "burmese" && lunarStyle !== "sinhala") {
    return translate(month.isLeap ? "lunar.leapMonth" : "lunar.month", { number: month.number });
  }
  const name = translate(
    `lunar.months.${lunarStyle}.${getItem(MONTH_NUMBERS, month.number - 1)}`,
    {},
  );
  return month.isLeap ? translate("lunar.namedLeapMonth", { name }) : name;
}

function describeDay(tradition: Tradition, day: CalendarDay, translate: Translate): string {
  const month = describeMonth(tradition, day.month, translate);
  const fortnightKey = day.isWaxing ? "lunar.waxingDate" : "lunar.waningDate";
  const date =
    tradition.family === "theravada"
      ? translate(fortnightKey, { month, day: day.fortnightDay })
      : translate("lunar.date", { month, day: day.day });
  const isDoubled = day.month.days.indexOf(day.day) !== day.month.days.lastIndexOf(day.day);
  return isDoubled ? translate("lunar.doubledDate", { date }) : date;
}

function describeYear(tradition: Tradition, day: CalendarDay, translate: Translate): string[] {
  const { getEras, getZodiacYear } = getDateStyle(tradition.id);
  const labels = (getEras?.(day) ?? []).map(({ id, year }) =>
    translate(`lunar.eras.${id}`, { year }),
  );
  if (getZodiacYear) {
    const animal = getItem(ANIMALS, getAnimalIndex(getZodiacYear(day)));
    labels.push(translate(`lunar.animals.${getLocalAnimals(tradition)[animal] ?? animal}`, {}));
  }
  if (tradition.family === "tibetan") {
    const element = getItem(ELEMENTS, getElementIndex(day.month.year));
    labels.push(translate(`lunar.elements.${element}`, {}));
  }
  return labels;
}

/** Formats the lunar date in the app's language, with the `lunar` strings of `translate`. */
export function describeLunarDate(
  traditionId: TraditionId,
  date: IsoDate,
  translate: Translate,
): LunarDateDescription {
  const tradition = getTradition(traditionId);
  const day = getCalendarDay(traditionId, date);
  return {
    date: describeDay(tradition, day, translate),
    yearLabels: describeYear(tradition, day, translate),
  };
}
