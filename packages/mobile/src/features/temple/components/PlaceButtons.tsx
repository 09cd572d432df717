import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { PillButton } from "@/components/ui/pill-button/PillButton";
import type { ZoneId } from "@/lib/zones";

import { ActionCard } from "./ActionCard";
import { BenchActions } from "./BenchActions";
import { IncenseButton } from "./IncenseButton";

export type PlaceHandlers = {
  onStrikeBell: () => void;
  onSeatedChange: (isSeated: boolean) => void;
};

/** The actions that are small enough to sit beside the joystick. */
export function PlaceButtons({
  zone,
  onStrikeBell,
  onSeatedChange,
}: PlaceHandlers & { zone: ZoneId }) {
  const { t } = useTranslation();
  const router = useRouter();
  switch (zone) {
    case "main-hall":
      return <IncenseButton />;
    case "bell-pavilion":
      return (
        <ActionCard>
          <PillButton
            glyph="bell"
            label={t("temple.strikeBell")}
            onPress={onStrikeBell}
            testID="strike-bell"
          />
        </ActionCard>
      );
    case "sutra-library":
      return (
        <ActionCard>
          <PillButton
            glyph="book-open"
            label={t("temple.openTexts")}
            onPress={() => router.navigate("/texts")}
            testID="open-texts"
          />
        </ActionCard>
      );
    case "bench":
      return (
        <ActionCard>
          <BenchActions onSeatedChange={onSeatedChange} />
        </ActionCard>
      );
    default:
      return null;
  }
}
