import type { PracticeSession } from "@/lib/practice/practiceSession";

export type Shard = { index: number; sessions: PracticeSession[] };

export type MonthShards = {
  /** Only the shards that were read and validated. */
  shards: Shard[];
  /** Greater than the index of every stored shard, including the invalid ones. */
  nextIndex: number;
};

// At three bytes a character this stays under Android's 2 MB limit for reading one row.
const MAX_SHARD_LENGTH = 300_000;
const ROW_LENGTH_ESTIMATE = 150;

function estimateLength(session: PracticeSession): number {
  return ROW_LENGTH_ESTIMATE + (session.note?.length ?? 0);
}

/** Returns the shards to write so that each session is replaced by id, or else appended. */
export function planUpsert(
  { shards, nextIndex }: MonthShards,
  sessions: PracticeSession[],
): Shard[] {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const storedIds = new Set(shards.flatMap((shard) => shard.sessions.map(({ id }) => id)));
  const nextShards = shards.map(({ index, sessions: stored }) => ({
    index,
    sessions: stored.map((session) => sessionsById.get(session.id) ?? session),
  }));

  let lastShard = nextShards.find(({ index }) => index === nextIndex - 1);
  let lastShardLength =
    lastShard?.sessions.reduce((sum, session) => sum + estimateLength(session), 0) ?? 0;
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

  return nextShards.filter((shard) => shard.sessions.some(({ id }) => sessionsById.has(id)));
}

/** Returns the shards to write so that none of `sessions` remains. */
export function planDeletion({ shards }: MonthShards, sessions: { id: string }[]): Shard[] {
  const deletedIds = new Set(sessions.map(({ id }) => id));
  return shards
    .filter((shard) => shard.sessions.some(({ id }) => deletedIds.has(id)))
    .map((shard) => ({
      ...shard,
      sessions: shard.sessions.filter(({ id }) => !deletedIds.has(id)),
    }));
}

/** An id can occur twice after a save during a failed read. The later shard has the newer copy. */
export function mergeShards(shards: Shard[]): PracticeSession[] {
  const sessions = shards.flatMap((shard) => shard.sessions);
  if (shards.length < 2) return sessions;
  return [...new Map(sessions.map((session) => [session.id, session])).values()];
}
