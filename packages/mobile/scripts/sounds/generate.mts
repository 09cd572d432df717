import { join } from "node:path";

import { generateChant } from "./chant/generateChant";
import { generateGuided } from "./guided/generateGuided";
import { generateInstruments } from "./instruments/generateInstruments";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../../assets/sounds");
const TIMINGS_PATH = join(
  import.meta.dirname,
  "../../src/features/guided/data/guidedMeditations.ts",
);
const GENERATORS: Record<string, () => void> = {
  instruments: () => generateInstruments(OUTPUT_DIRECTORY),
  chant: () => generateChant(OUTPUT_DIRECTORY),
  guided: () => generateGuided(OUTPUT_DIRECTORY, TIMINGS_PATH),
};

const group = process.argv[2] ?? "";
const generateGroup = GENERATORS[group];
if (!generateGroup) {
  throw new Error(`group "${group}" must be one of: ${Object.keys(GENERATORS).join(", ")}`);
}
generateGroup();
