import * as fc from "fast-check";
import { expect, it } from "vitest";

import { getTrackStartsSec } from "@/services/audio/playlist";
import { DURATION_MIN_RANGE, INTERVAL_MIN_RANGE, SETTLE_SEC_RANGE } from "@/store/timerPresets";

import { buildConfig } from "../../../../test/fakes/buildSit";
import { listBells } from "./bells";
import { buildPlaylist } from "./buildPlaylist";

it.each([
  [{ settleSec: 10, durationMin: 2, intervalMin: 1 }, [10, 70, 130]],
  [{ durationMin: 10, intervalMin: 4 }, [0, 240, 480, 600]],
  [{ durationMin: 10, intervalMin: 10 }, [0, 600]],
  [{ durationMin: 10, intervalMin: 11 }, [0, 600]],
  [{ durationMin: 10, intervalMin: 5, startBell: false, endBell: false }, [300]],
])("lists the bells of %o", (overrides, expectedSec) => {
  expect(listBells(buildConfig(overrides)).map((bell) => bell.positionSec)).toEqual(expectedSec);
});

it("builds a playlist that strikes exactly the listed bells", () => {
  const configArbitrary = fc
    .record({
      settleSec: fc.integer(SETTLE_SEC_RANGE),
      durationMin: fc.option(fc.integer(DURATION_MIN_RANGE)),
      intervalMin: fc.integer(INTERVAL_MIN_RANGE),
      startBell: fc.boolean(),
      endBell: fc.boolean(),
    })
    .map(buildConfig);

  const property = fc.property(configArbitrary, (config) => {
    const tracks = buildPlaylist(config);
    const startsSec = getTrackStartsSec(tracks);
    const strikes = tracks.flatMap((track, index) =>
      track.kind === "silence" ? [] : [{ soundId: track.soundId, positionSec: startsSec[index] }],
    );
    expect(listBells(config)).toMatchObject(strikes);
  });
  return fc.assert(property, { seed: 21 });
});
