import type { IsoDate } from "@pinegate/calendar/civilDate";

import { PRACTICE_TYPES, type PracticeSession, type PracticeType } from "./practiceSession";

type TypeTotals = { sessionCount: number; count: number; durationSec: number };

export type PracticeTotals = {
  byType: Partial<Record<PracticeType, TypeTotals>>;
  countByPhraseId: Record<string, number>;
};

/** Has an entry for exactly the dates with at least one session. */
export type TotalsByDate = Record<IsoDate, PracticeTotals>;

function addTypeTotals(target: PracticeTotals, type: PracticeType, addend: TypeTotals): void {
  const totals = (target.byType[type] ??= { sessionCount: 0, count: 0, durationSec: 0 });
  totals.sessionCount += addend.sessionCount;
  totals.count += addend.count;
  totals.durationSec += addend.durationSec;
}

function addPhraseCount(target: PracticeTotals, phraseId: string, count: number): void {
  target.countByPhraseId[phraseId] = (target.countByPhraseId[phraseId] ?? 0) + count;
}

export function sumSessionsByDate(sessions: PracticeSession[]): TotalsByDate {
  const totalsByDate: TotalsByDate = {};
  for (const { localDate, type, count, durationSec, phraseId } of sessions) {
    const totals = (totalsByDate[localDate] ??= { byType: {}, countByPhraseId: {} });
    addTypeTotals(totals, type, { sessionCount: 1, count: count ?? 0, durationSec });
    if (phraseId !== null) addPhraseCount(totals, phraseId, count ?? 0);
  }
  return totalsByDate;
}

export function sumTotals(addends: PracticeTotals[]): PracticeTotals {
  const sum: PracticeTotals = { byType: {}, countByPhraseId: {} };
  for (const { byType, countByPhraseId } of addends) {
    for (const type of PRACTICE_TYPES) {
      const typeTotals = byType[type];
      if (typeTotals) addTypeTotals(sum, type, typeTotals);
    }
    for (const [phraseId, count] of Object.entries(countByPhraseId)) {
      addPhraseCount(sum, phraseId, count);
    }
  }
  return sum;
}

export function listPractisedTypes(totals: PracticeTotals | undefined): PracticeType[] {
  return PRACTICE_TYPES.filter((type) => totals?.byType[type] !== undefined);
}
