import { COURTYARD, JAR_TERRACE } from "../../data/sitePlan";
import { createRandom } from "../../lib/createRandom";
import { mixColors } from "../color";
import { addBox } from "../geometry/boxes";
import { addLathe, type Profile, scaleProfile } from "../geometry/curvedSurfaces";
import { getCellCentres } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { createSurface, SURFACES } from "../kit/surfaces";

/** For a jar one metre tall. */
const BODY: Profile = [
  [0.24, 0],
  [0.39, 0.3],
  [0.45, 0.58],
  [0.38, 0.76],
  [0.22, 0.88],
];
const LID: Profile = [
  [0.34, 0.86],
  [0.33, 0.96],
  [0.005, 1.02],
];
/** The tallest jars stand at the back, away from the path. */
const ROWS = [
  { offset: -1.9, height: 1.4, jarCount: 5 },
  { offset: -0.4, height: 1.2, jarCount: 5 },
  { offset: 1, height: 0.98, jarCount: 6 },
  { offset: 2.2, height: 0.72, jarCount: 7 },
];

/** Jangdokdae: rows of glazed onggi in which soy sauce and bean paste ferment. */
export function addSauceJars({ mesh, siteMap }: Builders): void {
  const random = createRandom(5);
  const { width, depth, level } = JAR_TERRACE;
  addBox(
    mesh,
    [JAR_TERRACE.x, COURTYARD.level, JAR_TERRACE.z],
    [width, level - COURTYARD.level, depth],
    SURFACES.rubble,
    { top: SURFACES.paving },
  );
  for (const row of ROWS) {
    for (const offset of getCellCentres(depth - 0.5, row.jarCount)) {
      const height = row.height * random(0.88, 1.08);
      const x = JAR_TERRACE.x + row.offset + random(-0.1, 0.1);
      const z = JAR_TERRACE.z + offset;
      const glaze = mixColors(0x33221c, 0x6b3d26, random());
      addLathe(
        mesh,
        [x, level, z],
        scaleProfile(BODY, height),
        11,
        createSurface("plain", glaze, { gloss: 0.8 }),
      );
      addLathe(
        mesh,
        [x, level, z],
        scaleProfile(LID, height),
        11,
        createSurface("plain", mixColors(glaze, 0xa06a40, 0.3), { gloss: 0.5 }),
      );
      siteMap.paintArea("contactShade", { x, z }, height * 0.85, 0.6);
    }
  }
  siteMap.paintArea("lamplight", JAR_TERRACE, 4, 0.6);
}
