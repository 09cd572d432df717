import type { Page } from "@playwright/test";

import MESSAGES from "@/i18n/locales/en/messages.json";
import type { ZoneId } from "@/lib/zones";

import { expect } from "./appTest";
import { openApp } from "./openApp";
import { createTouchDispatcher, getCenterPoint } from "./touchScreen";

/** Software rendering takes time for each pixel, so tests that draw use the smallest phone. */
export const SMALL_VIEWPORT = { width: 320, height: 568 };
export const SCENE_TIMEOUT = { timeout: 120_000 };

/** Opens the Temple tab and waits until its scene is drawn. */
export async function openScene(page: Page, state?: Parameters<typeof openApp>[2]): Promise<void> {
  await openApp(page, "/", state);
  await page.getByTestId("temple-scene").waitFor(SCENE_TIMEOUT);
}

/** Simulates a device without WebGL. Call before `openApp`. */
export async function disableWebGl(page: Page): Promise<void> {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
}

export async function travelTo(page: Page, zone: ZoneId): Promise<void> {
  await page.getByTestId("temple-places").click();
  await page.getByTestId(`place-${zone}`).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByTestId("temple-location")).toHaveText(MESSAGES.temple.zones[zone]);
}

/** Holds the joystick fully forward with a real touch, until `releaseTouches`. */
export async function holdJoystickForward(page: Page) {
  const dispatchTouch = await createTouchDispatcher(page);
  const thumb = { id: 0, ...(await getCenterPoint(page.getByTestId("temple-joystick"))) };

  await dispatchTouch("touchStart", [thumb]);
  for (const distance of [20, 40]) {
    thumb.y -= distance;
    await dispatchTouch("touchMove", [thumb]);
  }

  return {
    async dragSecondFingerRight(): Promise<void> {
      for (const offset of [0, 20, 40, 60]) {
        const finger = { id: 1, x: 200 + offset, y: 220 };
        await dispatchTouch(offset === 0 ? "touchStart" : "touchMove", [thumb, finger]);
      }
    },
    releaseTouches: () => dispatchTouch("touchEnd"),
  };
}
