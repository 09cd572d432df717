import { Pool } from "pg";

const MAX_CONNECTIONS = 4;
const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 8_000;

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // The server-side timeout cancels a blocked statement; the client-side one covers a dead network.
    statement_timeout: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // An idle connection emits "error" when PostgreSQL restarts, which would end the process without
  // a listener. The pool discards that connection, and the next query reports any lasting outage.
  pool.on("error", () => {});
  return pool;
}
