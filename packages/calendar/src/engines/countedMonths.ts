import { createMonth, getConsecutiveDays, type Month } from "./calendar";

type CountedYear = {
  year: number;
  firstDay: number;
  /** The 30-day month that occurs twice, and which of the pair is the leap month. */
  doubledMonth: { number: number; leap: "first" | "second" } | null;
  /** The 29-day month that gains a day. */
  leapDayMonth: number | null;
};

/** Lays out a Thai or Burmese year, in which odd months have 29 days and even months 30. */
export function layOutCountedMonths({
  year,
  firstDay,
  doubledMonth,
  leapDayMonth,
}: CountedYear): Month[] {
  const months: Month[] = [];
  let nextDay = firstDay;

  function appendMonth(number: number, isLeap: boolean): void {
    const length = number % 2 === 0 || number === leapDayMonth ? 30 : 29;
    months.push(createMonth({ year, number, isLeap }, nextDay, getConsecutiveDays(length)));
    nextDay += length;
  }

  for (let number = 1; number <= 12; number++) {
    if (number === doubledMonth?.number) {
      appendMonth(number, doubledMonth.leap === "first");
      appendMonth(number, doubledMonth.leap === "second");
    } else {
      appendMonth(number, false);
    }
  }
  return months;
}
