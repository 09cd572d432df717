import type { Pool } from "pg";
import { beforeAll, beforeEach } from "vitest";

import { createPool } from "../src/database/createPool";
import { runMigrations } from "../src/database/runMigrations";
import { createScratchDatabase } from "./createScratchDatabase";

/** Gives the calling test file a migrated scratch database that is emptied before each test. */
export function setUpDatabase() {
  let url: string;
  let pool: Pool;

  beforeAll(async () => {
    const database = await createScratchDatabase();
    url = database.url;
    pool = createPool(url);
    return async () => {
      await pool.end();
      await database.drop();
    };
  });

  beforeAll(async () => {
    await runMigrations(url);
  });

  beforeEach(async () => {
    await pool.query("DELETE FROM presence");
  });

  return {
    getUrl: () => url,
    getPool: () => pool,
    async selectInstallIds(): Promise<string[]> {
      const { rows } = await pool.query("SELECT install_id FROM presence ORDER BY install_id");
      return rows.map((row) => row.install_id);
    },
  };
}
