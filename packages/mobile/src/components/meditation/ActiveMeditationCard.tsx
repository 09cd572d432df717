import { useRouter, type Href } from "expo-router";

import { useFormatters } from "@/i18n/useFormatters";

import type { GlyphName } from "../ui/glyph/glyphRegistry";
import { ListRow } from "../ui/list-row/ListRow";
import { RowGroup } from "../ui/list-row/RowGroup";
import { StatusPill } from "../ui/status-pill/StatusPill";

type ActiveMeditationCardProps = {
  title: string;
  detail: string;
  glyph: GlyphName;
  valueSec: number;
  route: Href;
  testID: string;
};

/** Links back to a meditation that is in progress. */
export function ActiveMeditationCard({ valueSec, route, ...rowProps }: ActiveMeditationCardProps) {
  const router = useRouter();
  const { formatStopwatch } = useFormatters();
  return (
    <RowGroup>
      <ListRow
        {...rowProps}
        trailing={<StatusPill tone="highlight" label={formatStopwatch(valueSec)} />}
        onPress={() => router.navigate(route)}
      />
    </RowGroup>
  );
}
