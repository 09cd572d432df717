import { useRouter, type Href } from "expo-router";

import { useLayout } from "@/hooks/useLayout";
import { useFormatters } from "@/i18n/useFormatters";

import { AppText } from "../ui/app-text/AppText";
import type { GlyphName } from "../ui/glyph/glyphRegistry";
import { ListRow } from "../ui/list-row/ListRow";
import { RowGroup } from "../ui/list-row/RowGroup";
import { PillButton } from "../ui/pill-button/PillButton";

type ActiveMeditationCardProps = {
  title: string;
  detail: string;
  glyph: GlyphName;
  valueSec: number;
  route: Href;
  /** Shows only the glyph and the time, as a pill over the temple's scene. */
  isFloating?: boolean;
  testID: string;
};

/** Links back to a meditation that is in progress. */
export function ActiveMeditationCard({
  detail,
  valueSec,
  route,
  isFloating = false,
  ...rowProps
}: ActiveMeditationCardProps) {
  const router = useRouter();
  const { isCompact } = useLayout();
  const time = useFormatters().formatStopwatch(valueSec);
  const openMeditation = () => router.navigate(route);
  if (isFloating) {
    return (
      <PillButton
        variant="floating"
        glyph={rowProps.glyph}
        label={time}
        accessibilityLabel={[rowProps.title, detail, time].join(", ")}
        onPress={openMeditation}
        testID={rowProps.testID}
      />
    );
  }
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
        onPress={openMeditation}
      />
    </RowGroup>
  );
}
