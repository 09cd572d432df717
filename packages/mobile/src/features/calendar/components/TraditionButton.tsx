import { getTradition, type TraditionId } from "@pinegate/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TraditionPicker } from "@/components/tradition-picker/TraditionPicker";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { SPACE } from "@/theme/tokens";

type TraditionButtonProps = { value: TraditionId; onChange: (traditionId: TraditionId) => void };

export function TraditionButton({ value, onChange }: TraditionButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const traditionName = t(getTradition(value).nameKey);

  function chooseTradition(traditionId: TraditionId): void {
    onChange(traditionId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PillButton
        variant="washed"
        glyph="chevron-down"
        label={traditionName}
        accessibilityLabel={t("calendar.traditionLabel", { tradition: traditionName })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
        testID="calendar-tradition"
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t("common.tradition")}
        onClose={() => setIsSheetOpen(false)}
        testID="tradition-sheet"
      >
        <TraditionPicker value={value} onChange={chooseTradition} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row-reverse", gap: SPACE.xs, paddingHorizontal: SPACE.lg },
});
