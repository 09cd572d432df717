import { expect, onTestFinished, test } from "vitest";

import { createInstallId } from "../../test/createInstallId";
import { setUpDatabase } from "../../test/setUpDatabase";
import { deleteExpiredVisitors, selectChangedVisitors, upsertVisitors } from "./queries";

const FIRST_ID = createInstallId(1);
const SECOND_ID = createInstallId(2);
const ROW_LIMIT = 10;

const database = setUpDatabase();

test("an older heartbeat does not replace a newer one", async () => {
  const pool = database.getPool();
  await upsertVisitors(pool, [{ installId: FIRST_ID, ageMs: 0 }]);
  await upsertVisitors(pool, [{ installId: FIRST_ID, ageMs: 80_000 }]);
  await deleteExpiredVisitors(pool, 70_000);
  expect(await database.selectInstallIds()).toEqual([FIRST_ID]);
});

test("selects only the rows written since the previous snapshot", async () => {
  const pool = database.getPool();
  await upsertVisitors(pool, [
    { installId: FIRST_ID, ageMs: 30_000 },
    { installId: SECOND_ID, ageMs: 30_000 },
  ]);
  const { snapshot } = await selectChangedVisitors(pool, null, ROW_LIMIT);
  await upsertVisitors(pool, [{ installId: SECOND_ID, ageMs: 0 }]);

  const { visitors } = await selectChangedVisitors(pool, snapshot, ROW_LIMIT);
  expect(visitors).toMatchObject([{ installId: SECOND_ID }]);
});

test("selects a row whose transaction began before the previous snapshot and committed after it", async () => {
  const pool = database.getPool();
  const slowWriter = await pool.connect();
  onTestFinished(() => slowWriter.release());
  await slowWriter.query("BEGIN");
  await slowWriter.query("INSERT INTO presence VALUES ($1, now())", [FIRST_ID]);
  await upsertVisitors(pool, [{ installId: SECOND_ID, ageMs: 0 }]);
  const { snapshot } = await selectChangedVisitors(pool, null, ROW_LIMIT);
  await slowWriter.query("COMMIT");

  const { visitors } = await selectChangedVisitors(pool, snapshot, ROW_LIMIT);
  expect(visitors).toMatchObject([{ installId: FIRST_ID }]);
});
