import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { GlyphName } from "@/components/ui/glyph/glyphRegistry";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { useLayout } from "@/hooks/useLayout";
import { ZONE_IDS, type ZoneId } from "@/lib/zones";

const ZONE_GLYPHS: Record<ZoneId, GlyphName> = {
  gate: "door-open",
  courtyard: "footprints",
  "main-hall": "temple",
  "bell-pavilion": "bell",
  "sutra-library": "book-open",
  "notice-board": "calendar-days",
  bench: "lotus",
  "stone-pagoda": "layers",
  "forest-pavilion": "tree-pine",
  "stone-bridge": "bridge",
  "sauce-jars": "amphora",
};

export function PlacesButton({ onSelect }: { onSelect: (zone: ZoneId) => void }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const Button = useLayout().isCompact ? RoundButton : PillButton;

  function selectZone(zone: ZoneId): void {
    setIsSheetOpen(false);
    onSelect(zone);
  }

  return (
    <View>
      <Button
        variant="floating"
        glyph="map"
        label={t("temple.places")}
        onPress={() => setIsSheetOpen(true)}
        testID="temple-places"
      />
      <Sheet isOpen={isSheetOpen} title={t("temple.places")} onClose={() => setIsSheetOpen(false)}>
        <View>
          {ZONE_IDS.map((zone) => (
            <ListRow
              key={zone}
              glyph={ZONE_GLYPHS[zone]}
              title={t(`temple.zones.${zone}`)}
              onPress={() => selectZone(zone)}
              testID={`place-${zone}`}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
