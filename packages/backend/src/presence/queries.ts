import assert from "node:assert/strict";

import type { Pool } from "pg";

/** Times cross the connection as ages, so the clocks of the instances need not agree. */
export type Visitor = { installId: string; ageMs: number };

type VisitorChanges = { visitors: Visitor[]; snapshot: string };

/**
 * Returns the id of the transaction. Each `installId` must occur once in `visitors`. An older
 * heartbeat never replaces a newer one.
 */
export async function upsertVisitors(pool: Pool, visitors: Visitor[]): Promise<string> {
  // ORDER BY makes every instance lock rows in the same order, which prevents deadlocks.
  const { rows } = await pool.query<{ transactionId: string }>(
    `WITH upsert AS (
       INSERT INTO presence (install_id, last_seen_at)
       SELECT install_id, now() - age_ms * interval '1 millisecond'
       FROM unnest($1::uuid[], $2::integer[]) AS batch (install_id, age_ms)
       ORDER BY install_id
       ON CONFLICT (install_id) DO UPDATE
       SET last_seen_at = excluded.last_seen_at, transaction_id = excluded.transaction_id
       WHERE presence.last_seen_at < excluded.last_seen_at
     )
     SELECT pg_current_xact_id() AS "transactionId"`,
    [visitors.map(({ installId }) => installId), visitors.map(({ ageMs }) => Math.round(ageMs))],
  );
  assert(rows[0], "A SELECT without FROM must return one row");
  return rows[0].transactionId;
}

/**
 * Returns up to `limit` rows committed after `previousSnapshot` (all rows when it is null), and the
 * snapshot for the next call. Unlike a timestamp cursor, it cannot skip a slow transaction's rows.
 */
export async function selectChangedVisitors(
  pool: Pool,
  previousSnapshot: string | null,
  limit: number,
  excludedTransactionIds: string[] = [],
): Promise<VisitorChanges> {
  const { rows } = await pool.query<VisitorChanges>(
    `SELECT coalesce(json_agg(changed), '[]') AS visitors, pg_current_snapshot() AS snapshot
     FROM (
       SELECT install_id AS "installId",
              round(date_part('epoch', now() - last_seen_at) * 1000) AS "ageMs"
       FROM presence
       WHERE ($1::pg_snapshot IS NULL OR NOT pg_visible_in_snapshot(transaction_id, $1))
         AND transaction_id <> ALL ($3::xid8[])
       LIMIT $2
     ) AS changed`,
    [previousSnapshot, limit, excludedTransactionIds],
  );
  assert(rows[0], "An aggregate query must return one row");
  return rows[0];
}

export async function deleteExpiredVisitors(pool: Pool, maxAgeMs: number): Promise<void> {
  // SKIP LOCKED avoids a deadlock with another instance's upsert or delete.
  await pool.query(
    `DELETE FROM presence
     WHERE install_id = ANY (ARRAY(
       SELECT install_id FROM presence
       WHERE last_seen_at <= (SELECT now() - $1 * interval '1 millisecond')
       FOR UPDATE SKIP LOCKED
     ))`,
    [maxAgeMs],
  );
}
