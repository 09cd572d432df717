import { expect, test, vi } from "vitest";

import { createAudioService } from "@/services/audio/audioService";
import type { Files, PickedFile } from "@/services/files/files";

import { createFakeAudioDriver } from "../../../../test/fakes/fakeAudioDriver";
import { createFakeFileStore } from "../../../../test/fakes/fakeFileStore";
import { createFakeStorage } from "../../../../test/fakes/fakeStorage";
import { createTestRuntime } from "../../../../test/fakes/testRuntime";
import { getCustomChant } from "./customChant";

function buildPickedFile(name: string, sizeBytes = 1000): PickedFile {
  return { name, sizeBytes, uri: `cache/${name}`, readText: async () => "" };
}

async function importMorningChant() {
  const pickFile = vi.fn<Files["pickFile"]>().mockResolvedValue(buildPickedFile("Morning.mp3"));
  const services = {
    storage: createFakeStorage(),
    fileStore: createFakeFileStore(),
    files: { pickFile, saveTextFile: vi.fn() },
    audio: createAudioService(createFakeAudioDriver()),
  };
  const customChant = getCustomChant(createTestRuntime(services));
  await customChant.chooseFile();
  pickFile.mockResolvedValue(buildPickedFile("Evening.m4a"));
  return { customChant, services, pickFile };
}

test("replacing the file deletes the previous copy", async () => {
  const { customChant, services } = await importMorningChant();
  await customChant.chooseFile();
  expect([...services.fileStore.names]).toEqual([expect.stringMatching(/\.m4a$/)]);
});

test("selecting the built-in chant deletes the copy", async () => {
  const { customChant, services } = await importMorningChant();
  await customChant.selectBuiltIn();
  expect(customChant.store.getState().file).toBeNull();
  expect(services.fileStore.names.size).toBe(0);
});

test("an oversized file is rejected and the current one stays", async () => {
  const { customChant, pickFile } = await importMorningChant();
  pickFile.mockResolvedValue(buildPickedFile("Retreat.wav", 200_000_001));
  await customChant.chooseFile();
  expect(customChant.store.getState()).toMatchObject({
    error: "tooLarge",
    file: { displayName: "Morning.mp3" },
  });
});

test("a failed save is reported and the current file stays", async () => {
  const { customChant, services } = await importMorningChant();
  vi.spyOn(services.fileStore, "saveFile").mockRejectedValue(new Error("Disk full"));
  await customChant.chooseFile();
  expect(customChant.store.getState()).toMatchObject({
    error: "saveFailed",
    file: { displayName: "Morning.mp3" },
  });
});

test("a file that is missing after a restart falls back to the built-in chant", async () => {
  const { services } = await importMorningChant();
  services.fileStore.names.clear();
  const restartedChant = getCustomChant(createTestRuntime(services));
  await restartedChant.loadFile();
  expect(restartedChant.store.getState()).toMatchObject({ error: "fileMissing", file: null });
});
