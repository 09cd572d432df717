import { getFontSize, getFontStyle, getLineHeight } from "@/theme/typography";

import { expect, test } from "../support/appTest";
import { openApp } from "../support/openApp";

const STACKED_SAMPLES = { my: "ဗုဒ္ဓ", km: "ព្រះពុទ្ធ", si: "ශ්‍රී", bo: "ཧཱུྃ་བསྒྱུར", th: "ที่ญี่ปุ่น", lo: "ຜູ້ທີ່" };

/** Returns the height of the smallest line box that contains the ink of `text`. */
function measureRequiredLineHeight({ text, font }) {
  const context = document.createElement("canvas").getContext("2d");
  context.font = font;
  const metrics = context.measureText(text);
  const centreAboveBaseline = (metrics.fontBoundingBoxAscent - metrics.fontBoundingBoxDescent) / 2;
  return (
    2 *
    Math.max(
      metrics.actualBoundingBoxAscent - centreAboveBaseline,
      metrics.actualBoundingBoxDescent + centreAboveBaseline,
    )
  );
}

test("stacked letters fit the line height of tabs, calendar cells and the Reader", async ({
  page,
}) => {
  await openApp(page, "/languages");
  await page.getByTestId("language-bo").waitFor();
  await page.evaluate(() => document.fonts.ready);

  for (const [language, text] of Object.entries(STACKED_SAMPLES)) {
    for (const variant of ["tinyBold", "tiny", "scripture"] as const) {
      for (const scale of [1, 2]) {
        const size = getFontSize(variant, language);
        const { fontFamily = "sans-serif", fontWeight = "400" } = getFontStyle(variant, language);
        const font = `${fontWeight} ${size * scale}px ${fontFamily}`;
        const requiredHeight = await page.evaluate(measureRequiredLineHeight, { text, font });
        expect
          .soft(getLineHeight(variant, language, size) * scale, `${language} ${font}`)
          .toBeGreaterThanOrEqual(requiredHeight);
      }
    }
  }
});
