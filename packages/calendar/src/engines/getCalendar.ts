import { memoize } from "../memoize";
import { THAI_LEAP_DAY_OVERRIDES } from "../proclamations";
import { getTradition, type TraditionId } from "../traditions";
import { createBurmeseCalendar } from "./burmese";
import type { Calendar } from "./calendar";
import { createChineseCalendar } from "./chinese";
import { createPoyaCalendar } from "./poya";
import { createThaiCalendar } from "./thai";
import { BHUTANESE, createTibetanCalendar, PHUGPA, TOGS_BUYANT } from "./tibetan";

export const getCalendar = memoize((traditionId: TraditionId): Calendar => {
  switch (getTradition(traditionId).calcMethod) {
    case "lunisolar_thai":
      return createThaiCalendar(traditionId === "thailand" ? THAI_LEAP_DAY_OVERRIDES : {});
    case "lunisolar_burmese":
      return createBurmeseCalendar();
    case "poya":
      return createPoyaCalendar();
    case "chinese":
      return createChineseCalendar(8);
    case "chinese_utc7":
      return createChineseCalendar(7);
    case "chinese_utc9":
      return createChineseCalendar(9);
    case "tibetan_phugpa":
      return createTibetanCalendar(PHUGPA);
    case "tibetan_togs_buyant":
      return createTibetanCalendar(TOGS_BUYANT);
    case "tibetan_bhutanese":
      return createTibetanCalendar(BHUTANESE);
  }
});
