import { useRouter, type Href } from "expo-router";

import { useLayout } from "@/hooks/useLayout";
import { useFormatters } from "@/i18n/useFormatters";

import { AppText } from "../ui/app-text/AppText";
import type { GlyphName } from "../ui/glyph/glyphRegistry";
import { ListRow } from "../ui/list-row/ListRow";
import { RowGroup } from "../ui/list-row/RowGroup";

type ActiveMeditationCardProps = {
  title: string;
  detail: string;
  glyph: GlyphName;
  valueSec: number;
  route: Href;
  testID: string;
};

/** Links back to a meditation that is in progress. */
export function ActiveMeditationCard({
  detail,
  valueSec,
  route,
  ...rowProps
}: ActiveMeditationCardProps) {
  const router = useRouter();
  const { isCompact } = useLayout();
  const time = useFormatters().formatStopwatch(valueSec);
  return (
    <RowGroup>
      <ListRow
        {...rowProps}
        detail={isCompact ? `${detail}\n${time}` : detail}
        trailing={
          !isCompact && (
            <AppText variant="figure" fontSize={22} color="brand">
              {time}
            </AppText>
          )
        }
        onPress={() => router.navigate(route)}
      />
    </RowGroup>
  );
}
