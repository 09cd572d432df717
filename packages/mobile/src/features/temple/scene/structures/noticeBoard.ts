import { COURTYARD, NOTICE_BOARD, SIDES } from "../../data/sitePlan";
import { addBeam, addBox } from "../geometry/boxes";
import { addPanel, getRectangleUvs } from "../geometry/faces";
import type { Builders } from "../kit/builders";
import { addCoping } from "../kit/coping";
import { addGlowingLantern } from "../kit/paperLanterns";
import { createSurface, SURFACES } from "../kit/surfaces";
import { addPillar } from "../kit/timberFrame";

const POST_HEIGHT = 2.45;
const BOARD = { y: 0.95, height: 1.2 };
const SHEETS = [
  { x: -0.62, y: 1.22, width: 0.46, color: 0xf4ead0 },
  { x: 0, y: 1.1, width: 0.62, color: 0xffffff },
  { x: 0.62, y: 1.32, width: 0.44, color: 0xf8dcd4 },
];
const SHEET_ASPECT = 1.45;

export function addNoticeBoard(builders: Builders): void {
  const { mesh, siteMap } = builders;
  const span = NOTICE_BOARD.width - 0.16;
  mesh.withPlacement({ ...NOTICE_BOARD, y: COURTYARD.level }, () => {
    for (const side of SIDES) addPillar(mesh, (side * span) / 2, POST_HEIGHT, 0.1);
    addBox(mesh, [0, BOARD.y, 0], [span, BOARD.height, 0.06], SURFACES.darkTimber);
    addBox(mesh, [0, BOARD.y - 0.1, 0], [span, 0.1, 0.14], SURFACES.redTimber);
    const beamY = POST_HEIGHT - 0.15;
    addBeam(mesh, [-span / 2, beamY, 0], [span / 2, beamY, 0], {
      width: 0.12,
      height: 0.3,
      side: SURFACES.beam,
      bottom: SURFACES.orangeUnderside,
    });
    addCoping(mesh, POST_HEIGHT, NOTICE_BOARD.width + 0.8, 1.1);
    for (const { x, y, width, color } of SHEETS) {
      addPanel(mesh, [x, y, 0.04], [width, width * SHEET_ASPECT], createSurface("notice", color), {
        uvs: getRectangleUvs(0, 0, x === 0 ? 1 : -1, 1),
      });
    }
    addGlowingLantern(builders, mesh.toSitePoint([span / 2 + 0.36, POST_HEIGHT, 0.3]), "lotus");
  });
  siteMap.paintArea("contactShade", NOTICE_BOARD, 0.9, 0.35);
  siteMap.paintArea("lamplight", NOTICE_BOARD, 3, 0.5);
}
