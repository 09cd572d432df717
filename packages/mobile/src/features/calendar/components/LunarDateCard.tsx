import {
  describeLunarDate,
  findRetreat,
  formatNativeDate,
  getMoonPhase,
  getNativeLanguageTag,
  type TraditionId,
} from "@pinegate/calendar";
import type { IsoDate } from "@pinegate/calendar/civilDate";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { Panel } from "@/components/ui/panel/Panel";
import { StatusPill } from "@/components/ui/status-pill/StatusPill";
import { useFormatters } from "@/i18n/useFormatters";
import { useLanguage } from "@/i18n/useLanguage";
import { RADIUS, SPACE } from "@/theme/tokens";

import { setLineBreaks } from "../lib/setLineBreaks";
import { NightSky } from "./NightSky";
import { RetreatNote } from "./RetreatNote";

type LunarDateCardProps = { traditionId: TraditionId; date: IsoDate };

export function LunarDateCard({ traditionId, date }: LunarDateCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const nativeLanguage = getNativeLanguageTag(traditionId);
  const translation =
    useLanguage() === nativeLanguage ? null : describeLunarDate(traditionId, date, t);
  const retreat = findRetreat(traditionId, date);
  return (
    <Panel testID="day-dates">
      <View style={styles.sky}>
        <NightSky moonPhase={getMoonPhase(date)} />
      </View>
      <View style={styles.dates}>
        <AppText role="heading" aria-level={2} variant="heading" align="center">
          {formatDate(date, "full")}
        </AppText>
        <AppText variant="subheading" color="brand" align="center" language={nativeLanguage}>
          {setLineBreaks(formatNativeDate(traditionId, date).full)}
        </AppText>
        {translation && (
          <AppText color="muted" align="center">
            {translation.date}
          </AppText>
        )}
      </View>
      {translation && (
        <View style={styles.pills}>
          {translation.yearLabels.map((label) => (
            <StatusPill key={label} tone="neutral" label={label} />
          ))}
        </View>
      )}
      {retreat && <RetreatNote retreat={retreat} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  sky: {
    overflow: "hidden",
    margin: -SPACE.lg,
    marginBottom: SPACE.xs,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  dates: { gap: SPACE.xs },
  pills: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACE.sm },
});
