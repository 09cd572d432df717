import { useSetting } from "@/hooks/useSetting";
import { useLanguage } from "@/i18n/useLanguage";
import type { CollectionId } from "@/lib/texts/textItem";

import {
  getDefaultChineseReading,
  getDefaultPaliScript,
  type ScriptOptions,
} from "../lib/originalLines";

export function useScriptOptions(collectionId: CollectionId): ScriptOptions {
  const language = useLanguage();
  const traditionId = useSetting("traditionId");
  const paliScript = useSetting("paliScript");
  const chineseReading = useSetting("chineseReading");
  return {
    paliScript: paliScript ?? getDefaultPaliScript(language),
    chineseReading: chineseReading ?? getDefaultChineseReading(traditionId, collectionId),
  };
}
