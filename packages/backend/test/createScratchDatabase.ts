import { randomBytes } from "node:crypto";

import { Client } from "pg";

import { getErrorMessage } from "../src/getErrorMessage";

const SETUP_INSTRUCTIONS =
  "Start PostgreSQL 15 or later and set DATABASE_URL to a role that may create databases, " +
  "for example: export DATABASE_URL=postgres://postgres@localhost:5432/postgres";

export type ScratchDatabase = { url: string; drop(): Promise<void> };

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at DATABASE_URL. The caller must `drop()` it. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) throw new Error(`DATABASE_URL is not set. ${SETUP_INSTRUCTIONS}`);

  const name = `pinegate_test_${randomBytes(8).toString("hex")}`;
  try {
    const scratchUrl = new URL(serverUrl);
    scratchUrl.pathname = `/${name}`;
    await executeStatement(serverUrl, `CREATE DATABASE ${name} TEMPLATE template0`);
    return {
      url: scratchUrl.href,
      drop: () => executeStatement(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
    };
  } catch (error) {
    throw new Error(
      `Cannot create a scratch database at DATABASE_URL (${getErrorMessage(error)}). ${SETUP_INSTRUCTIONS}`,
    );
  }
}
