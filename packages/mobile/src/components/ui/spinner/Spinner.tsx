import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { SPACE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

export function Spinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={colors.brand}
      style={{ padding: SPACE.lg }}
    />
  );
}
