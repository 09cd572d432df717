import type { Page } from "@playwright/test";

import type { Settings } from "@/store/settings";

import { buildSession } from "../fakes/buildSession";
import { openApp } from "./openApp";
import { disableWebGl } from "./temple";

/** Opens the tour's first screen. The 3D scene has no text, and drawing it would slow the tour. */
export async function startTour(page: Page, settings: Partial<Settings>): Promise<void> {
  await disableWebGl(page);
  await openApp(page, "/calendar", {
    now: "2027-05-20T09:00:00+07:00",
    settings: { traditionId: "thailand", ...settings },
    sessions: [buildSession({ localDate: "2027-05-20" })],
  });
  const session = await page.context().newCDPSession(page);
  await session.send("Animation.setPlaybackRate", { playbackRate: 100 });
}
