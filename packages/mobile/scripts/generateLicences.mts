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

const licences = Object.keys(readManifest(new URL("../", import.meta.url)).dependencies)
  .filter((name) => !name.startsWith("@pinegate/"))
  .map(readLicence);
writeFileSync(
  new URL("../src/features/about/data/licences.json", import.meta.url),
  `${JSON.stringify(licences, null, 2)}\n`,
);
