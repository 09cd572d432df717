-- Up Migration

-- UNLOGGED keeps install ids out of the write-ahead log, and so out of replicas and WAL archives.
-- With no secondary index and a low fillfactor, a repeated heartbeat is a heap-only (HOT) update.
CREATE UNLOGGED TABLE presence (
  install_id uuid PRIMARY KEY,
  last_seen_at timestamptz NOT NULL,
  -- The transaction that last wrote the row. Instances use it to read only changed rows.
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id()
) WITH (fillfactor = 50);

-- Down Migration

DROP TABLE presence;
