import { isSupportedDate, observancesBetween, type TraditionId } from "@pinegate/calendar";
import type { IsoDate } from "@pinegate/calendar/civilDate";
import type { ReactNode } from "react";

import { MessageCard } from "@/components/ui/message-card/MessageCard";
import { useFormatters } from "@/i18n/useFormatters";
import { uniqueBy } from "@/lib/uniqueBy";

import { Counterparts } from "./Counterparts";
import { LunarDateCard } from "./LunarDateCard";
import { ObservanceCard } from "./ObservanceCard";
import { OutOfRangeNote } from "./OutOfRangeNote";

export type RenderPractice = (date: IsoDate) => ReactNode;

type DayDetailProps = { traditionId: TraditionId; date: IsoDate; renderPractice: RenderPractice };

export function DayDetail({ traditionId, date, renderPractice }: DayDetailProps) {
  const { formatDate } = useFormatters();
  if (!isSupportedDate(date)) {
    return (
      <>
        <MessageCard glyph="calendar-days" title={formatDate(date, "full")} />
        <OutOfRangeNote />
        {renderPractice(date)}
      </>
    );
  }

  const observances = observancesBetween(traditionId, date, date);
  // Singapore's and Malaysia's Vesak are one festival, which needs one list of counterparts.
  const festivals = uniqueBy(observances, ({ aboutKey }) => aboutKey);
  return (
    <>
      <LunarDateCard traditionId={traditionId} date={date} />
      {observances.map((observance) => (
        <ObservanceCard key={observance.id} observance={observance} />
      ))}
      {renderPractice(date)}
      {festivals.map((observance) => (
        <Counterparts key={observance.id} observance={observance} />
      ))}
    </>
  );
}
