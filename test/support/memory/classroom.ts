import type {
  ClassroomSession,
  ProjectorLink,
  ProjectorLinkStore,
  SessionStore,
} from '../../../server/features/classroom/store';

/** Another feature's store closes a session by setting its `endedAt` here. */
export type MemorySessions = Map<string, ClassroomSession>;

export function createMemorySessionStore(sessionsById: MemorySessions): SessionStore {
  const rostersBySessionId = new Map<string, Set<string>>();
  const filterSessions = (predicate: (session: ClassroomSession) => boolean) =>
    [...sessionsById.values()].filter(predicate).map(session => ({ ...session }));

  async function replaceRoster(sessionId: string, numberHashes: string[]) {
    const session = sessionsById.get(sessionId);
    if (session) session.rosterSize = numberHashes.length;
    rostersBySessionId.set(sessionId, new Set(numberHashes));
  }

  return {
    async insertSession(session, numberHashes) {
      const conflicts = filterSessions(
        other =>
          other.id === session.id ||
          (other.endedAt === null && other.joinCode === session.joinCode),
      );
      if (conflicts.length > 0) return;
      sessionsById.set(session.id, {
        ...session,
        rosterSize: 0,
        endedAt: null,
        copyConfirmedAt: null,
      });
      await replaceRoster(session.id, numberHashes);
    },
    findSession: async sessionId => filterSessions(({ id }) => id === sessionId)[0] ?? null,
    async findSessionByCode(joinCode) {
      const matches = filterSessions(session => session.joinCode === joinCode);
      return matches.find(session => session.endedAt === null) ?? matches.at(-1) ?? null;
    },
    listSessions: async accountId => filterSessions(session => session.accountId === accountId),
    listOpenSessions: async kind =>
      filterSessions(session => session.kind === kind && session.endedAt === null),
    replaceRoster,
    hasRosterEntry: async (sessionId, numberHash) =>
      rostersBySessionId.get(sessionId)?.has(numberHash) ?? false,
    async confirmCopy(sessionId, now) {
      const session = sessionsById.get(sessionId);
      if (session && session.endedAt !== null) session.copyConfirmedAt ??= now;
    },
    deleteSession: async sessionId => void sessionsById.delete(sessionId),
    async deleteSessionsConfirmedBefore(time) {
      for (const { id, copyConfirmedAt } of sessionsById.values()) {
        if (copyConfirmedAt !== null && copyConfirmedAt <= time) sessionsById.delete(id);
      }
    },
  };
}

export function createMemoryProjectorLinkStore(): ProjectorLinkStore {
  let links: ProjectorLink[] = [];
  return {
    async insertLink(link) {
      if (links.some(({ code }) => code === link.code)) return false;
      links.push({ ...link, deviceId: null });
      return true;
    },
    listLinks: async sessionId => links.filter(link => link.sessionId === sessionId),
    async claimLink(code, deviceId, now) {
      const link = links.find(candidate => candidate.code === code);
      if (link?.deviceId === null && link.expiresAt > now) link.deviceId = deviceId;
      return link?.deviceId === deviceId ? link : null;
    },
    async deleteLinks(sessionId) {
      links = links.filter(link => link.sessionId !== sessionId);
    },
  };
}
