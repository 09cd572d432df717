import type { Locator, Page } from "@playwright/test";

type TouchPoint = { id?: number; x: number; y: number };

/** Returns a function that sends real touch events, for gestures that Playwright's `tap` lacks. */
export async function createTouchDispatcher(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (
    type: "touchStart" | "touchMove" | "touchEnd",
    touchPoints: TouchPoint[] = [],
    timestampSec?: number,
  ) => session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: timestampSec });
}

export async function getCenterPoint(target: Locator): Promise<TouchPoint> {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
