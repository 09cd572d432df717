import { router } from "expo-router";
import { View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable/AppPressable";
import { AppText } from "@/components/ui/app-text/AppText";
import { Glyph } from "@/components/ui/glyph/Glyph";
import type { GlyphName } from "@/components/ui/glyph/glyphRegistry";
import { Panel } from "@/components/ui/panel/Panel";
import { useLayout } from "@/hooks/useLayout";
import { createThemedStyles } from "@/theme/createThemedStyles";
import type { ColorRole } from "@/theme/palettes";
import { PRESSED_TRANSFORM, SPACE } from "@/theme/tokens";

type PracticeTileProps = {
  routeName: string;
  title: string;
  detail: string;
  glyph: GlyphName;
  color: ColorRole;
};

/** Narrower tiles would break long words, such as the French "Prosternations". */
const MIN_TILE_WIDTH = 152;

export function PracticeTile({ routeName, title, detail, glyph, color }: PracticeTileProps) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <AppPressable
      role="button"
      onPress={() => router.navigate(`/practice/${routeName}`)}
      testID={`practice-${routeName}`}
      style={{ flexGrow: 1, flexBasis: isCompact ? "100%" : "40%", minWidth: MIN_TILE_WIDTH }}
    >
      {({ pressed }) => (
        <Panel style={[styles.tile, pressed && styles.pressed]}>
          <Glyph name={glyph} size={34} color={color} />
          <View>
            <AppText variant="label">{title}</AppText>
            <AppText variant="caption" color="muted">
              {detail}
            </AppText>
          </View>
        </Panel>
      )}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { flexGrow: 1, gap: SPACE.sm },
  pressed: { backgroundColor: colors.well, transform: PRESSED_TRANSFORM },
}));
