import type { Page } from "@playwright/test";

type TourStop = {
  name: string;
  /** The testIDs to press, from the previous stop. */
  clicks: string[];
  /** Visible once the stop has loaded. */
  testID: string;
};

const BACK = "page-back";
const CLOSE = "sheet-close";

function defineStop(name: string, clicks: string[], testID = `${name}-screen`): TourStop {
  return { name, clicks, testID };
}

/** Starts on the Calendar tab in May 2027. */
export const MAIN_SCREEN_TOUR = [
  defineStop("calendar", []),
  defineStop("day", ["calendar-2027-05-20"]),
  defineStop("temple", [BACK, "tab-temple", "temple-places", "place-main-hall"], "bow-button"),
  defineStop("practice", ["tab-practice"]),
  defineStop("timer", ["practice-timer"], "timer-setup"),
  defineStop("mala", [BACK, "practice-mala"]),
  defineStop("log", [BACK, "practice-log"], "log-chart"),
  defineStop("texts", [BACK, "tab-texts"], "verse-reference"),
  defineStop("more", ["tab-more"]),
  defineStop("settings", ["more-settings"]),
];

export const FULL_TOUR = [
  ...MAIN_SCREEN_TOUR,
  defineStop("reset dialog", ["reset-data"], "confirm-accept"),
  defineStop("reminders", ["confirm-cancel", BACK, "more-reminders"]),
  defineStop("languages", [BACK, "more-languages"]),
  defineStop("backup", [BACK, "more-backup"]),
  defineStop("subscription", [BACK, "more-subscription"]),
  defineStop("about", [BACK, "more-about"]),
  defineStop("licences", ["about-licences"]),
  defineStop("bookmarks", [BACK, BACK, "tab-texts", "texts-bookmarks"]),
  defineStop("contents", [BACK, "collection-chanting"]),
  defineStop("reader", ["text-homage"], "passage-1"),
  defineStop("reader options", ["reader-options"], "reader-font-size"),
  defineStop("moktak", [CLOSE, BACK, BACK, "tab-practice", "practice-moktak"]),
  defineStop("bows", [BACK, "practice-bows"]),
  defineStop("guided", [BACK, "practice-guided"]),
  defineStop("accumulations", [BACK, "practice-accumulations"]),
  defineStop("accumulation form", ["accumulation-add"], "accumulation-sheet"),
  defineStop("running timer", [CLOSE, BACK, "practice-timer", "timer-start"], "timer-running"),
];

/** Screens below the top one stay mounted, and can have the same testIDs. */
export function getVisibleByTestId(page: Page, testID: string) {
  return page.getByTestId(testID).filter({ visible: true });
}

export async function runTour(
  page: Page,
  stops: TourStop[],
  inspectScreen?: (name: string) => Promise<void>,
): Promise<void> {
  for (const { name, clicks, testID } of stops) {
    for (const clickedTestID of clicks) await getVisibleByTestId(page, clickedTestID).click();
    await getVisibleByTestId(page, testID).waitFor();
    await page.waitForFunction(() => document.getAnimations().length === 0);
    await inspectScreen?.(name);
  }
}
