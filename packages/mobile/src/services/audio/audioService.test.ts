import { describe, expect, it } from "vitest";

import { createFakePhone } from "../../../test/fakes/fakePhone";

const AMBIENT = { uri: null, privateListening: null };
const PRIVATE = { uri: null, privateListening: { lockScreenTitle: "Chanting" } };
const NARRATION_OPTIONS = { lockScreenTitle: "Breathing", onStatus: () => {} };

function createFixture() {
  const { audioDriver: driver, advanceTime, launchApp } = createFakePhone();
  const { audio } = launchApp().services;
  audio.chant.setGain(1);
  async function listAudibleNames(): Promise<string[]> {
    await advanceTime(0);
    return driver.listAudiblePlayers().map((player) => player.name);
  }
  return { driver, audio, advanceTime, listAudibleNames };
}

describe("one-shot sounds", () => {
  it("overlap", async () => {
    const { audio, listAudibleNames } = createFixture();
    const pool = audio.loadSounds("instrument", ["bowl"]);
    pool.play("bowl");
    pool.play("bowl");
    expect(await listAudibleNames()).toEqual(["bowl", "bowl"]);
  });

  it("sound for each of 250 taps at 12 a second", async () => {
    const { driver, audio, advanceTime } = createFixture();
    const pool = audio.loadSounds("instrument", ["woodenFish"]);
    for (let tapIndex = 0; tapIndex < 250; tapIndex += 1) {
      pool.play("woodenFish");
      await advanceTime(1 / 12);
    }
    await advanceTime(1);
    expect(driver.audibleStrikes).toHaveLength(250);
  });

  it.each([
    ["temple", []],
    ["instrument", ["greatBell"]],
  ] as const)("for %s usage on a silenced phone play %j", async (usage, expected) => {
    const { driver, audio, listAudibleNames } = createFixture();
    driver.device.isSilenced = true;
    audio.loadSounds(usage, ["greatBell"]).play("greatBell");
    expect(await listAudibleNames()).toEqual(expected);
  });

  it.each(["temple", "instrument"] as const)("for %s usage mix with other apps", async (usage) => {
    const { driver, audio, advanceTime } = createFixture();
    audio.loadSounds(usage, ["greatBell"]).play("greatBell");
    await advanceTime(0);
    expect(driver.device.mode?.interruptionMode).toBe("mixWithOthers");
  });

  it("leave no player behind when released with a strike pending", async () => {
    const { driver, audio, advanceTime } = createFixture();
    const pool = audio.loadSounds("instrument", ["bead", "bowl"]);
    pool.play("bead");
    pool.release();
    await advanceTime(1);
    expect(driver.players.size).toBe(0);
  });
});

describe("the chant", () => {
  it("obeys the silent switch in the ambient mode", async () => {
    const { driver, audio, listAudibleNames } = createFixture();
    driver.device.isSilenced = true;
    audio.chant.play(AMBIENT);
    expect(await listAudibleNames()).toEqual([]);
  });

  it("stays silenced while an instrument overrides the silent switch", async () => {
    const { driver, audio, listAudibleNames } = createFixture();
    driver.device.isSilenced = true;
    audio.chant.play(AMBIENT);
    audio.loadSounds("instrument", ["bead"]);
    expect(await listAudibleNames()).toEqual([]);
  });

  it("continues on a silenced phone in the background for private listening", async () => {
    const { driver, audio, advanceTime, listAudibleNames } = createFixture();
    driver.device.isSilenced = true;
    audio.chant.play(PRIVATE);
    audio.loadSounds("instrument", ["bead"]);
    await advanceTime(1);
    driver.enterBackground();
    await advanceTime(300);
    expect(await listAudibleNames()).toEqual(["chant"]);
  });

  it("yields to a meditation and returns after it", async () => {
    const { audio, advanceTime, listAudibleNames } = createFixture();
    audio.chant.play(PRIVATE);
    await advanceTime(1);
    const narration = audio.playNarration("breathing", NARRATION_OPTIONS);
    expect(await listAudibleNames()).toEqual(["breathing"]);
    narration.release();
    expect(await listAudibleNames()).toEqual(["chant"]);
  });

  it("does not restart in the foreground after being stopped in the background", async () => {
    const { driver, audio, advanceTime, listAudibleNames } = createFixture();
    audio.chant.play(AMBIENT);
    await advanceTime(1);
    driver.enterBackground();
    audio.chant.stop();
    driver.enterForeground();
    expect(await listAudibleNames()).toEqual([]);
  });

  it("replaces its player when the source changes", async () => {
    const { audio, advanceTime, listAudibleNames } = createFixture();
    audio.chant.play(AMBIENT);
    await advanceTime(1);
    audio.chant.play({ ...AMBIENT, uri: "file:///own.mp3" });
    expect(await listAudibleNames()).toEqual(["file:///own.mp3"]);
  });
});

describe("private listening that the system paused", () => {
  async function pauseChantAndMeditate({ shouldResume = false } = {}) {
    const fixture = createFixture();
    const { driver, audio, advanceTime } = fixture;
    audio.chant.play(PRIVATE);
    await advanceTime(1);
    driver.beginInterruption();
    driver.endInterruption({ shouldResume });
    await advanceTime(1);
    audio.playNarration("breathing", NARRATION_OPTIONS).release();
    return fixture;
  }

  it("stays paused after a meditation", async () => {
    const { listAudibleNames } = await pauseChantAndMeditate();
    expect(await listAudibleNames()).toEqual([]);
  });

  it("plays on request after a meditation", async () => {
    const { audio, listAudibleNames } = await pauseChantAndMeditate();
    audio.chant.play(PRIVATE);
    expect(await listAudibleNames()).toEqual(["chant"]);
  });

  it("returns after a meditation during which it was requested again", async () => {
    const { audio, advanceTime, listAudibleNames } = await pauseChantAndMeditate();
    const narration = audio.playNarration("breathing", NARRATION_OPTIONS);
    audio.chant.play(PRIVATE);
    await advanceTime(1);
    narration.release();
    expect(await listAudibleNames()).toEqual(["chant"]);
  });

  it("returns after a meditation if the system had resumed it", async () => {
    const { listAudibleNames } = await pauseChantAndMeditate({ shouldResume: true });
    expect(await listAudibleNames()).toEqual(["chant"]);
  });
});

describe("private listening that a meditation suspended", () => {
  async function startMeditation() {
    const fixture = createFixture();
    fixture.audio.chant.play(PRIVATE);
    const narration = fixture.audio.playNarration("breathing", NARRATION_OPTIONS);
    await fixture.advanceTime(2);
    return { ...fixture, narration };
  }

  it("stays paused if the system paused the meditation", async () => {
    const { driver, narration, advanceTime, listAudibleNames } = await startMeditation();
    driver.beginInterruption();
    driver.endInterruption({ shouldResume: false });
    await advanceTime(1);
    narration.release();
    expect(await listAudibleNames()).toEqual([]);
  });

  it("returns if the app paused the meditation", async () => {
    const { narration, advanceTime, listAudibleNames } = await startMeditation();
    narration.pause();
    await advanceTime(1);
    narration.release();
    expect(await listAudibleNames()).toEqual(["chant"]);
  });
});

describe("the rhythm", () => {
  it("accumulates its position across loops", async () => {
    const { audio, advanceTime } = createFixture();
    const rhythm = audio.startRhythm(72);
    await advanceTime(600.25);
    expect(rhythm.getPositionSec()).toBeCloseTo(600.25);
  });

  it("holds its position during an interruption", async () => {
    const { driver, audio, advanceTime } = createFixture();
    const rhythm = audio.startRhythm(72);
    await advanceTime(10);
    driver.beginInterruption();
    await advanceTime(30);
    expect(rhythm.getPositionSec()).toBeCloseTo(10);
  });

  it("leaves no player behind when stopped while loading", async () => {
    const { driver, audio, advanceTime } = createFixture();
    audio.startRhythm(72).stop();
    await advanceTime(1);
    expect(driver.players.size).toBe(0);
  });
});

it("retries an audio mode that the system rejected", async () => {
  const { driver, audio, advanceTime } = createFixture();
  const { setMode } = driver;
  driver.setMode = () => Promise.reject(new Error("session is busy"));
  const pool = audio.loadSounds("instrument", ["bead"]);
  await advanceTime(0);
  driver.setMode = setMode;
  pool.play("bead");
  await advanceTime(0);
  expect(driver.device.mode?.playsInSilentMode).toBe(true);
});

it("reports a media volume of zero", () => {
  const { driver, audio } = createFixture();
  driver.device.mediaVolume = 0;
  expect(audio.isVolumeZero()).toBe(true);
});
