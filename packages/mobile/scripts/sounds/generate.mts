import { join } from "node:path";

import { generateInstruments } from "./instruments/generateInstruments";

generateInstruments(join(import.meta.dirname, "../../assets/sounds"));
