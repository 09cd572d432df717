import { join } from "node:path";

import { generateChant } from "./chant/generateChant";
import { generateInstruments } from "./instruments/generateInstruments";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../../assets/sounds");
const GENERATORS: Record<string, (outputDirectory: string) => void> = {
  instruments: generateInstruments,
  chant: generateChant,
};

const group = process.argv[2] ?? "";
const generateGroup = GENERATORS[group];
if (!generateGroup) {
  throw new Error(`group "${group}" must be one of: ${Object.keys(GENERATORS).join(", ")}`);
}
generateGroup(OUTPUT_DIRECTORY);
