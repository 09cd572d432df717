import { fileURLToPath } from "node:url";

import { runner } from "node-pg-migrate";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));
const CONNECTION_TIMEOUT_MS = 10_000;

/** Applies pending migrations and returns their names. Concurrent callers wait on an advisory lock. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    direction: "up",
    migrationsTable: "schema_migrations",
    advisoryLockMode: "wait",
    singleTransaction: true,
    // The caller reports the returned names and any thrown error.
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
