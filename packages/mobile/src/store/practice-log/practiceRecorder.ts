import { createTaskQueue } from "@/lib/createTaskQueue";
import { getIsoMonth } from "@/lib/isoMonth";
import type { PracticeSession } from "@/lib/practice/practiceSession";
import { classifyWriteError } from "@/services/storage/classifyWriteError";
import type { KeyValueStorage } from "@/services/storage/keyValueStorage";
import { readValidated } from "@/services/storage/readValidated";

import type { StorageHealth } from "../storageHealth";
import type { PracticeLog } from "./practiceLog";
import { createSessionMover, MOVE_KEY_PREFIX } from "./sessionMover";
import { decodeSession, encodeSession, sessionRowSchema } from "./sessionRows";

const DRAFT_KEY_PREFIX = "draft/v1/";

type PendingWrite =
  | { action: "draft" | "commit" | "delete"; session: PracticeSession }
  | { action: "discard" };

export type PracticeRecorder = ReturnType<typeof createPracticeRecorder>;

/**
 * Saves practice as it happens. A session in progress is stored as a draft, and the next launch
 * commits any draft that a killed process left. Each write resolves to false on failure, which is
 * reported to `health` with a retry.
 */
export function createPracticeRecorder(
  storage: KeyValueStorage,
  log: PracticeLog,
  health: StorageHealth,
) {
  const enqueue = createTaskQueue();
  const { replaceSession, recoverMove } = createSessionMover(storage, log);
  // Holds only the latest write for each session, so slow storage skips intermediate counts.
  const pendingWrites = new Map<string, PendingWrite>();
  const ownDraftKeys = new Set<string>();

  async function executeWrite(key: string, write: PendingWrite): Promise<void> {
    if (write.action === "draft")
      return storage.setItem(key, JSON.stringify(encodeSession(write.session)));
    if (write.action === "commit") {
      // The final draft outlives a failed save, and a failed draft must not prevent the save.
      await executeWrite(key, { ...write, action: "draft" }).catch(() => undefined);
      await log.saveSessions([write.session]);
    }
    if (write.action === "delete") await log.deleteSessions([write.session]);
    return storage.removeItem(key);
  }

  function flushWrite(key: string): Promise<boolean> {
    return enqueue(async () => {
      const write = pendingWrites.get(key);
      if (!write) return true;
      try {
        await executeWrite(key, write);
      } catch (error) {
        health.reportFailure({
          key,
          kind: classifyWriteError(error),
          retry: () => flushWrite(key),
        });
        return false;
      }
      if (pendingWrites.get(key) === write) pendingWrites.delete(key);
      health.clearFailure(key);
      return true;
    });
  }

  function scheduleWrite(sessionId: string, write: PendingWrite): Promise<boolean> {
    const key = DRAFT_KEY_PREFIX + sessionId;
    ownDraftKeys.add(key);
    pendingWrites.set(key, write);
    return flushWrite(key);
  }

  async function recoverDraft(key: string): Promise<void> {
    const result = await readValidated(storage, key, sessionRowSchema);
    if (result.status === "missing") return;
    if (result.status !== "valid") {
      health.reportFailure({ key, kind: result.status, retry: recoverDrafts });
      return;
    }
    const session = decodeSession(result.value);
    const loggedSessions = await log.readMonth(getIsoMonth(session.localDate));
    const isStale = loggedSessions.some(
      ({ id, endedAt }) => id === session.id && endedAt > session.endedAt,
    );
    await scheduleWrite(
      session.id,
      isStale ? { action: "discard" } : { action: "commit", session },
    );
  }

  /** Commits the drafts and completes the moves that a killed process left. */
  async function recoverDrafts(): Promise<void> {
    try {
      for (const key of await storage.getAllKeys()) {
        if (key.startsWith(DRAFT_KEY_PREFIX) && !ownDraftKeys.has(key)) await recoverDraft(key);
        if (key.startsWith(MOVE_KEY_PREFIX)) await recoverMove(key);
      }
      health.clearFailure(DRAFT_KEY_PREFIX);
    } catch {
      health.reportFailure({ key: DRAFT_KEY_PREFIX, kind: "unreadable", retry: recoverDrafts });
    }
  }

  /** Drops every draft and every write that awaits a retry. Rejects if storage fails. */
  function discardAllDrafts(): Promise<void> {
    return enqueue(async () => {
      const storedKeys = (await storage.getAllKeys()).filter((key) =>
        key.startsWith(DRAFT_KEY_PREFIX),
      );
      for (const key of new Set([...storedKeys, ...pendingWrites.keys()])) {
        await storage.removeItem(key);
        pendingWrites.delete(key);
        health.clearFailure(key);
      }
    });
  }

  return {
    saveDraft: (session: PracticeSession) =>
      scheduleWrite(session.id, { action: "draft", session }),
    commitSession: (session: PracticeSession) =>
      scheduleWrite(session.id, { action: "commit", session }),
    /** Removes a session's draft and its log entry, whichever exist. */
    deleteSession: (session: PracticeSession) =>
      scheduleWrite(session.id, { action: "delete", session }),
    replaceSession,
    recoverDrafts,
    discardAllDrafts,
  };
}
