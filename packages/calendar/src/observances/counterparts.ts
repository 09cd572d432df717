import { parseIsoDate, toDayNumber } from "../civilDate";
import { TRADITION_IDS, type TraditionId } from "../traditions";
import { observancesBetween, type Observance } from "./observancesBetween";

/** Each entry lists the ids under which the traditions keep one great festival. */
const GREAT_FESTIVALS = [
  ["vesak", "vesak-malaysia", "buddha-birthday", "saga-dawa-duchen"],
  ["magha-puja", "tabaung", "navam-poya"],
  ["asalha-puja", "esala-poya", "chokhor-duchen"],
  ["rains-start", "summer-retreat-start"],
  ["rains-end", "summer-retreat-end"],
  ["ullambana", "obon"],
  ["nirvana-day"],
  ["bodhi-day"],
  ["new-year", "losar", "tsagaan-sar"],
  ["chotrul-duchen"],
  ["lhabab-duchen"],
];

/** Where a tradition has both Vesak and the Buddha's birthday, the id of the lesser day. */
const SECONDARY_FESTIVAL_IDS: Partial<Record<TraditionId, string>> = {
  china: "vesak",
  taiwan: "vesak",
  "hong-kong-macau": "vesak",
  "singapore-malaysia": "buddha-birthday",
  vietnam: "buddha-birthday",
  tibet: "buddha-birthday",
};

/** Selects a tradition's lesser day if that has the id `festivalId`, and its main day otherwise. */
function isPreferredDay({ id, traditionId }: Observance, festivalId: string): boolean {
  const secondaryId = SECONDARY_FESTIVAL_IDS[traditionId];
  return festivalId === secondaryId ? id === secondaryId : id !== secondaryId;
}

/**
 * Returns the days on which the other traditions keep a great festival in the same Gregorian year,
 * by date. Any other observance has none.
 */
export function findCounterparts({ id, traditionId, date }: Observance): Observance[] {
  const festivalIds = GREAT_FESTIVALS.find((ids) => ids.includes(id));
  if (!festivalIds) return [];
  const { year } = parseIsoDate(date);
  return TRADITION_IDS.filter((otherId) => otherId !== traditionId)
    .flatMap((otherId) => observancesBetween(otherId, `${year}-01-01`, `${year}-12-31`))
    .filter((other) => festivalIds.includes(other.id) && !other.isContinuation)
    .filter((other) => isPreferredDay(other, id))
    .sort((left, right) => toDayNumber(left.date) - toDayNumber(right.date));
}
