// Draws the Pinegate emblem, a gate and a pine before a full moon, at every size the builds need.
import { fileURLToPath } from "node:url";

import { chromium } from "@playwright/test";

import { CHROMIUM_LAUNCH_OPTIONS } from "../test/support/chromium";

type EmblemColors = { moon: string; pine: string; roof: string; pillar: string };

const BACKGROUND = "#1c4a3a";
const FULL_COLOR: EmblemColors = {
  moon: "#edbf62",
  pine: "#2f7257",
  roof: "#16271f",
  pillar: "#a63f28",
};
const WHITE: EmblemColors = { moon: "none", pine: "#fff", roof: "#fff", pillar: "#fff" };

function drawFoliage(x: number, y: number, scale: number): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" d="M-15 0c-3 0-2-5 3-5 0-4 5-5 7-3 2-4 9-4 11 1 3-1 6 0 6 3 5 0 6 4 3 4Z"/>`;
}

function drawEmblem({ moon, pine, roof, pillar }: EmblemColors, scale: number): string {
  return `<g transform="scale(${scale})">
    <clipPath id="moon"><circle r="50"/></clipPath>
    <circle r="50" fill="${moon}"/>
    <path d="M3-8c-7-8 3-12-2-24M1-17c-5 0-9-1-14-5M2-21c5 1 9 1 14-1" fill="none" stroke="${pine}" stroke-width="2.6" stroke-linecap="round"/>
    <g fill="${pine}">${drawFoliage(1, -31, 1.05)}${drawFoliage(-17, -21, 0.8)}${drawFoliage(19, -20, 0.72)}</g>
    <g clip-path="url(#moon)" fill="${pillar}"><path d="M-22 8h7v44h-8ZM22 8h-7v44h8Z"/></g>
    <path fill="${pine}" d="M-35 6h70c0 4-2 7-5 7 0 3-2 4-4 4 0 2-2 4-4 4h-44c-2 0-4-2-4-4-2 0-4-1-4-4-3 0-5-3-5-7Z"/>
    <rect x="-8" y="13" width="16" height="5.5" rx="1" fill="${moon}"/>
    <path fill="${roof}" d="M-25-13c14 4.5 36 4.5 50 0 2 7 9 12 20 11-4 9-18 13-45 13S-41 7-45-2c11 1 18-4 20-11Z"/>
  </g>`;
}

const squareIcon = `<rect x="-50" y="-50" width="100" height="100" fill="${BACKGROUND}"/>${drawEmblem(FULL_COLOR, 0.78)}`;

const IMAGES = [
  { file: "assets/icons/icon.png", size: 1024, svg: squareIcon },
  { file: "assets/icons/adaptive.png", size: 1024, svg: drawEmblem(FULL_COLOR, 0.54) },
  { file: "assets/icons/monochrome.png", size: 1024, svg: drawEmblem(WHITE, 0.54) },
  { file: "assets/icons/splash.png", size: 720, svg: drawEmblem(FULL_COLOR, 1) },
  { file: "assets/icons/notification.png", size: 96, svg: drawEmblem(WHITE, 1) },
  { file: "assets/icons/favicon.png", size: 96, svg: drawEmblem(FULL_COLOR, 1) },
  { file: "public/splash.png", size: 360, svg: drawEmblem(FULL_COLOR, 1) },
  { file: "public/icon-192.png", size: 192, svg: squareIcon },
  { file: "public/icon-512.png", size: 512, svg: squareIcon },
];

const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
const page = await browser.newPage();
for (const { file, size, svg } of IMAGES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="-50 -50 100 100" display="block">${svg}</svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`../${file}`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
