import type { Locator, Page } from "@playwright/test";

/** Alternates two thumbs, each touching down before the other lifts. */
export async function tapWithTwoThumbs(pad: Locator, tapCount: number): Promise<void> {
  await pad.click({ trial: true });
  const { x, y, width, height } = (await pad.boundingBox())!;
  const thumbs = [0.3, 0.7].map((fraction, id) => ({
    id,
    x: x + width * fraction,
    y: y + height / 2,
  }));
  const session = await pad.page().context().newCDPSession(pad.page());
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [thumbs[0]] });
  for (let index = 1; index < tapCount; index += 1) {
    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: thumbs });
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [thumbs[(index + 1) % 2]],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

export async function leaveAndOpenLog(page: Page): Promise<void> {
  await page.getByTestId("page-back").click();
  await page.getByTestId("practice-log").click();
}
