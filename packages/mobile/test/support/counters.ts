import type { Locator, Page } from "@playwright/test";

import { createTouchDispatcher } from "./touchScreen";

/** Alternates two thumbs, each touching down before the other lifts. */
export async function tapWithTwoThumbs(pad: Locator, tapCount: number): Promise<void> {
  await pad.click({ trial: true });
  const { x, y, width, height } = (await pad.boundingBox())!;
  const thumbs = [0.3, 0.7].map((fraction, id) => ({
    id,
    x: x + width * fraction,
    y: y + height / 2,
  }));
  const dispatchTouch = await createTouchDispatcher(pad.page());
  await dispatchTouch("touchStart", [thumbs[0]]);
  for (let index = 1; index < tapCount; index += 1) {
    await dispatchTouch("touchStart", thumbs);
    await dispatchTouch("touchEnd", [thumbs[(index + 1) % 2]]);
  }
  await dispatchTouch("touchEnd");
}

export async function leaveAndOpenLog(page: Page): Promise<void> {
  await page.getByTestId("page-back").click();
  await page.getByTestId("practice-log").click();
}
