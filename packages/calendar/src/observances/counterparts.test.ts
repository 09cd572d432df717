import { describe, expect, it } from "vitest";

import { findObservance } from "../../test/helpers";
import { findCounterparts } from "./counterparts";

describe("findCounterparts", () => {
  it("lists Vesak or its equivalent in every other tradition, by date", () => {
    const counterparts = findCounterparts(findObservance("thailand", "vesak", 2026));
    expect(counterparts.map(({ date, traditionId, id }) => `${date} ${traditionId} ${id}`)).toEqual(
      [
        "2026-04-08 japan buddha-birthday",
        "2026-04-30 myanmar vesak",
        "2026-05-01 laos vesak",
        "2026-05-01 cambodia vesak",
        "2026-05-24 korea buddha-birthday",
        "2026-05-30 sri-lanka vesak",
        "2026-05-31 china vesak",
        "2026-05-31 taiwan vesak",
        "2026-05-31 hong-kong-macau vesak",
        "2026-05-31 singapore-malaysia vesak",
        "2026-05-31 singapore-malaysia vesak-malaysia",
        "2026-05-31 vietnam vesak",
        "2026-05-31 tibet saga-dawa-duchen",
        "2026-05-31 mongolia saga-dawa-duchen",
        "2026-05-31 bhutan saga-dawa-duchen",
      ],
    );
  });

  it("matches the Buddha's birthday to that day where a tradition also has Vesak", () => {
    const counterparts = findCounterparts(findObservance("korea", "buddha-birthday", 2027));
    const vietnameseDays = counterparts.filter(({ traditionId }) => traditionId === "vietnam");
    expect(vietnameseDays).toMatchObject([{ id: "buddha-birthday", date: "2027-05-13" }]);
  });

  it("lists a festival of several days once", () => {
    const counterparts = findCounterparts(findObservance("china", "ullambana", 2027));
    const obonDates = counterparts.filter(({ id }) => id === "obon").map(({ date }) => date);
    expect(obonDates).toEqual(["2027-08-13"]);
  });

  it("lists none for a local festival", () => {
    expect(findCounterparts(findObservance("laos", "that-luang", 2027))).toEqual([]);
  });
});
