// Collects the licence notice of each runtime dependency for the About screen.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";

function readManifest(directory: URL) {
  return JSON.parse(readFileSync(new URL("package.json", directory), "utf8"));
}

function readLicence(name: string) {
  const directory = new URL(`../../../node_modules/${name}/`, import.meta.url);
  const { license } = readManifest(directory);
  const texts = readdirSync(directory)
    .filter((file) => /^licen[cs]e/i.test(file))
    .map((file) => readFileSync(new URL(file, directory), "utf8").trim());
  // Single line breaks are hard wraps, which would look ragged on a phone.
  const text = texts
    .join("\n\n")
    .replaceAll("\r", "")
    .replace(/(?<!\n)\n(?!\n) */g, " ");
  return { name, licence: license, text: text || license };
}

// These are not bundled, but bundled assets were made with them.
const ASSET_CREDITS = [
  {
    name: "Festival voices",
    licence: "Permissive",
    text: "The guiding voice and the chant were synthesised with Festival, by the Centre for Speech Technology Research, University of Edinburgh. Its SLT voice is by Carnegie Mellon University, Nagoya Institute of Technology and Tokyo Institute of Technology. Its KAL voice is by Alan W Black and Kevin Lenzo.",
  },
  {
    name: "Noto Serif CJK",
    licence: "OFL-1.1",
    text: "The lettering of the temple's name boards was drawn from Noto Serif CJK, by Adobe and Google.",
  },
];

const licences = Object.keys(readManifest(new URL("../", import.meta.url)).dependencies)
  .filter((name) => !name.startsWith("@pinegate/"))
  .map(readLicence);
writeFileSync(
  new URL("../src/features/about/data/licences.json", import.meta.url),
  `${JSON.stringify([...ASSET_CREDITS, ...licences], null, 2)}\n`,
);
