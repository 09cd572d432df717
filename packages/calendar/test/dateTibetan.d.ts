// The package publishes no types.
declare module "@hnw/date-tibetan" {
  export class CalendarTibetan {
    month: number;
    leapMonth: boolean;
    day: number;
    fromGregorian(year: number, month: number, day: number): this;
  }
  export class CalendarMongolian extends CalendarTibetan {}
  export class CalendarBhutanese extends CalendarTibetan {}
}
