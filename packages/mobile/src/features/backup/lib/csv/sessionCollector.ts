import type { PracticeSession } from "@/lib/practice/practiceSession";

/** Collects the sessions of one file under unique ids. */
export function createSessionCollector() {
  const sessionsById = new Map<string, PracticeSession>();
  const contentsBySharedId = new Map<string, Set<string>>();

  /** Returns false for an exact duplicate. A different session with a used id gets a suffix. */
  function addSession(session: PracticeSession): boolean {
    const firstSession = sessionsById.get(session.id);
    if (!firstSession) {
      sessionsById.set(session.id, session);
      return true;
    }
    const contents = contentsBySharedId.get(session.id) ?? new Set([JSON.stringify(firstSession)]);
    const content = JSON.stringify(session);
    if (contents.has(content)) return false;
    contentsBySharedId.set(session.id, contents.add(content));
    return addSession({ ...session, id: `${session.id}_${contents.size}` });
  }

  return { addSession, listSessions: () => [...sessionsById.values()] };
}
