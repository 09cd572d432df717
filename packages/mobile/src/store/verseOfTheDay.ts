import type { IsoDate } from "@pinegate/calendar/civilDate";

import { i18n } from "@/i18n/i18n";
import { formatReference } from "@/lib/texts/formatReference";
import { getReaderRoute } from "@/lib/texts/getReaderRoute";
import { listExcerpts } from "@/lib/texts/listExcerpts";
import { selectDailyExcerpt } from "@/lib/texts/selectDailyExcerpt";
import type { TextFiles } from "@/services/text-files/textFiles";
import { loadCatalogue, loadText } from "@/services/text-files/textLibrary";

import type { AppRuntime } from "./appRuntime";

type VerseRequest = { language: string; sourceId: string; date: IsoDate };

/** Loads the catalogue and the one text that contains the verse. */
export async function loadDailyExcerpt(
  files: TextFiles,
  { language, sourceId, date }: VerseRequest,
) {
  const catalogue = await loadCatalogue(files, language);
  const { entry, excerptIndex } = selectDailyExcerpt(catalogue, sourceId, date);
  const excerpt = listExcerpts((await loadText(files, entry)).body)[excerptIndex];
  if (!excerpt) throw new Error(`Text "${entry.id}" has no excerpt at index ${excerptIndex}`);
  return {
    entry,
    excerpt,
    reference: formatReference(entry, excerpt.firstNumber, excerpt.lastNumber),
    route: getReaderRoute(entry.id, excerpt.firstNumber),
  };
}

/** Returns the verse as one paragraph, for a notification. */
export async function loadVerseOfTheDay({ services, settings }: AppRuntime, date: IsoDate) {
  const request = { language: i18n.language, sourceId: settings.getValue().verseSourceId, date };
  const { excerpt, reference, route } = await loadDailyExcerpt(services.textFiles, request);
  const text = [excerpt.note, ...excerpt.lines].filter(Boolean).join(" ");
  return { text, reference, route };
}
