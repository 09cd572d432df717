import type { PracticeSession } from "@/lib/practice/practiceSession";

export type Shard = { index: number; sessions: PracticeSession[] };

export type MonthShards = {
  /** Only the shards that were read and validated. */
  shards: Shard[];
  /** Greater than the index of every stored shard, including the invalid ones. */
  nextIndex: number;
};

// At six bytes a character (a JSON escape) this stays under Android's 2 MB limit for one row.
const MAX_SHARD_LENGTH = 300_000;
const ROW_LENGTH_ESTIMATE = 150;

function estimateLength(session: PracticeSession): number {
  return ROW_LENGTH_ESTIMATE + (session.note?.length ?? 0);
}

function estimateShardLength({ sessions }: Shard): number {
  return sessions.reduce((sum, session) => sum + estimateLength(session), 0);
}

/** Replaces sessions by id. Those that would overflow their shard are removed from every shard. */
function replaceSessions(shards: Shard[], sessionsById: Map<string, PracticeSession>): Shard[] {
  const replacedShards = shards.map(({ index, sessions }) => ({
    index,
    sessions: sessions.map((session) => sessionsById.get(session.id) ?? session),
  }));
  const evictedIds = new Set(
    replacedShards
      .filter((shard) => estimateShardLength(shard) > MAX_SHARD_LENGTH)
      .flatMap((shard) => shard.sessions.map(({ id }) => id))
      .filter((id) => sessionsById.has(id)),
  );
  return replacedShards.map(({ index, sessions }) => ({
    index,
    sessions: sessions.filter(({ id }) => !evictedIds.has(id)),
  }));
}

/**
 * Returns the shards to write, in write order. Each session is replaced by id if it fits its shard,
 * or else appended.
 */
export function planUpsert(
  { shards, nextIndex }: MonthShards,
  sessions: PracticeSession[],
): Shard[] {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const nextShards = replaceSessions(shards, sessionsById);
  const storedIds = new Set(nextShards.flatMap((shard) => shard.sessions.map(({ id }) => id)));

  let lastShard = nextShards.find(({ index }) => index === nextIndex - 1);
  let lastShardLength = lastShard ? estimateShardLength(lastShard) : 0;
  for (const session of sessionsById.values()) {
    if (storedIds.has(session.id)) continue;
    if (!lastShard || lastShardLength + estimateLength(session) > MAX_SHARD_LENGTH) {
      lastShard = { index: lastShard ? lastShard.index + 1 : nextIndex, sessions: [] };
      lastShardLength = 0;
      nextShards.push(lastShard);
    }
    lastShard.sessions.push(session);
    lastShardLength += estimateLength(session);
  }

  const changedIndexes = new Set(
    [...shards, ...nextShards]
      .filter((shard) => shard.sessions.some(({ id }) => sessionsById.has(id)))
      .map(({ index }) => index),
  );
  // A session only moves to a later shard, so its new copy is written before the old is removed.
  nextShards.reverse();
  return nextShards.filter(({ index }) => changedIndexes.has(index));
}

/** Returns the shards to write so that none of `sessions` remains, oldest copy first. */
export function planDeletion({ shards }: MonthShards, sessions: { id: string }[]): Shard[] {
  const deletedIds = new Set(sessions.map(({ id }) => id));
  return shards
    .filter((shard) => shard.sessions.some(({ id }) => deletedIds.has(id)))
    .map((shard) => ({
      ...shard,
      sessions: shard.sessions.filter(({ id }) => !deletedIds.has(id)),
    }));
}

/**
 * An id can occur twice after an interrupted move, or a save during a failed read. The later shard
 * has the newer copy.
 */
export function mergeShards(shards: Shard[]): PracticeSession[] {
  const sessions = shards.flatMap((shard) => shard.sessions);
  if (shards.length < 2) return sessions;
  return [...new Map(sessions.map((session) => [session.id, session])).values()];
}
