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

/** Leads from the last stop of `MAIN_SCREEN_TOUR` to its first, in another language. */
export function defineLanguageSwitch(language: string): TourStop {
  return defineStop("calendar", [
    BACK,
    "more-languages",
    `language-${language}`,
    BACK,
    "tab-calendar",
  ]);
}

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
function getVisibleByTestId(page: Page, testID: string) {
  return page.getByTestId(testID).filter({ visible: true });
}

/** Runs in the page, where it needs no round trip or hit test for each click. */
async function navigateToStop({ clicks, testID }: TourStop): Promise<void> {
  const TIMEOUT_MS = 30_000;
  const waitForFrame = () => new Promise(requestAnimationFrame);

  async function waitForElement(id: string): Promise<HTMLElement> {
    const deadlineMs = performance.now() + TIMEOUT_MS;
    while (performance.now() < deadlineMs) {
      await waitForFrame();
      const matches = document.querySelectorAll<HTMLElement>(`[data-testid="${id}"]`);
      const element = [...matches].find((match) => match.checkVisibility());
      if (element) return element;
    }
    throw new Error(`No element with testID ${id} became visible within ${TIMEOUT_MS} ms`);
  }

  for (const clickedTestID of clicks) (await waitForElement(clickedTestID)).click();
  await waitForElement(testID);
  while (document.getAnimations().length > 0) await waitForFrame();
}

type InspectScreen = (name: string) => Promise<void>;

export async function runTour(
  page: Page,
  stops: TourStop[],
  inspectScreen?: InspectScreen,
): Promise<void> {
  for (const stop of stops) {
    await page.evaluate(navigateToStop, stop);
    await inspectScreen?.(stop.name);
  }
}

/** Slower than `runTour`, but fails on a control that is covered or cannot be scrolled into view. */
export async function runPointerTour(
  page: Page,
  stops: TourStop[],
  inspectScreen: InspectScreen,
): Promise<void> {
  for (const stop of stops) {
    for (const testID of stop.clicks) await getVisibleByTestId(page, testID).click();
    await runTour(page, [{ ...stop, clicks: [] }], inspectScreen);
  }
}
