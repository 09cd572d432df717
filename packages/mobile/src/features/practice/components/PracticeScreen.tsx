import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Columns } from "@/components/ui/columns/Columns";
import { Page } from "@/components/ui/page/Page";
import { SPACE } from "@/theme/tokens";

import { PracticeTile } from "./PracticeTile";
import { TimerTile } from "./TimerTile";
import { WeekCard } from "./WeekCard";

const TILES = [
  { type: "mala", routeName: "mala", glyph: "mala" },
  { type: "moktak", routeName: "moktak", glyph: "moktak" },
  { type: "bow", routeName: "bows", glyph: "bow" },
  { type: "guided", routeName: "guided", glyph: "headphones" },
] as const;

export function PracticeScreen({ activeSession }: { activeSession: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Page title={t("common.screens.practice")} width="wide" testID="practice-screen">
      {activeSession}
      <Columns
        primary={
          <>
            <TimerTile />
            <View style={styles.tiles}>
              {TILES.map(({ type, routeName, glyph }) => (
                <PracticeTile
                  key={type}
                  routeName={routeName}
                  title={t(`common.practiceTypes.${type}`)}
                  detail={t(`practice.details.${type}`)}
                  glyph={glyph}
                  color={type}
                />
              ))}
            </View>
          </>
        }
        secondary={<WeekCard />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.lg },
});
