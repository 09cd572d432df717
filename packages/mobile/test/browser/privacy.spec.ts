import { expect, test } from "../support/appTest";
import { DEV_ENTRY_URL, PRODUCTION_URL } from "../support/origins";
import { FULL_TOUR, runTour } from "../support/screenTour";
import { startTour } from "../support/startTour";

// The dev entry's test build has a presence server address, and the production build has none.
for (const [build, baseURL] of Object.entries({ production: PRODUCTION_URL, dev: DEV_ENTRY_URL })) {
  test.describe(`the ${build} build`, () => {
    test.use({ baseURL });

    test("requests only its own files with default settings", async ({ page, context }) => {
      const origins = new Set();
      context.on("request", (request) => origins.add(new URL(request.url()).origin));
      await startTour(page, {});
      await runTour(page, FULL_TOUR);
      expect([...origins]).toEqual([baseURL]);
    });
  });
}
