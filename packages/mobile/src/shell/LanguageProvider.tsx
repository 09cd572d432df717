import { useCalendars, useLocales } from "expo-localization";
import { type ReactNode, useEffect, useState } from "react";

import { DirectionRoot } from "@/components/ui/direction-root/DirectionRoot";
import { useSetting } from "@/hooks/useSetting";
import { createFormatters } from "@/i18n/createFormatters";
import { i18n } from "@/i18n/i18n";
import type { LanguageCode } from "@/i18n/languages";
import { loadCatalogue } from "@/i18n/loadCatalogue";
import { matchLanguage } from "@/i18n/matchLanguage";
import { FormattersContext } from "@/i18n/useFormatters";
import { LanguageContext } from "@/i18n/useLanguage";

export function LanguageProvider({ children }: { children: ReactNode }) {
  const deviceLanguage = matchLanguage(useLocales().map(({ languageTag }) => languageTag));
  const requestedLanguage = useSetting("locale") ?? deviceLanguage;
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? true;
  const [language, setLanguage] = useState<LanguageCode | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void loadCatalogue(requestedLanguage).then(
      () => {
        if (!isCurrent) return;
        void i18n.changeLanguage(requestedLanguage);
        setLanguage(requestedLanguage);
      },
      () => setLanguage((currentLanguage) => currentLanguage ?? "en"),
    );
    return () => {
      isCurrent = false;
    };
  }, [requestedLanguage]);

  if (!language) return null;
  return (
    <LanguageContext value={language}>
      <FormattersContext
        value={createFormatters(language, i18n.getFixedT(language), uses24HourClock)}
      >
        <DirectionRoot>{children}</DirectionRoot>
      </FormattersContext>
    </LanguageContext>
  );
}
