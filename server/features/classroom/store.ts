import type { SessionKind, SessionSummary } from '../../../src/contract/classroom';

export interface ClassroomSession extends SessionSummary {
  accountId: string;
  title: string;
  /** Unique among open sessions. It admits students only where a CodeResolver says so. */
  joinCode: string;
  rosterSize: number;
  startedAt: number;
}

type NewSession = Omit<ClassroomSession, 'rosterSize' | 'endedAt' | 'copyConfirmedAt'>;

export interface SessionStore {
  /** Does nothing when the id exists, or when an open session has the join code. */
  insertSession(session: NewSession, numberHashes: string[]): Promise<void>;
  findSession(sessionId: string): Promise<ClassroomSession | null>;
  /** Prefers the open session to ended ones that had the same code. */
  findSessionByCode(joinCode: string): Promise<ClassroomSession | null>;
  listSessions(accountId: string): Promise<ClassroomSession[]>;
  listOpenSessions(kind: SessionKind): Promise<ClassroomSession[]>;
  replaceRoster(sessionId: string, numberHashes: string[]): Promise<void>;
  hasRosterEntry(sessionId: string, numberHash: string): Promise<boolean>;
  /** Keeps the first confirmation, and ignores one for an open session. */
  confirmCopy(sessionId: string, now: number): Promise<void>;
  deleteSession(sessionId: string): Promise<void>;
  deleteSessionsConfirmedBefore(time: number): Promise<void>;
}

export interface ProjectorLink {
  code: string;
  sessionId: string;
  deviceId: string | null;
  expiresAt: number;
}

export interface ProjectorLinkStore {
  /** Returns false when the code is taken. */
  insertLink(link: Omit<ProjectorLink, 'deviceId'>): Promise<boolean>;
  listLinks(sessionId: string): Promise<ProjectorLink[]>;
  /** Atomically binds an unused, unexpired link. Returns null unless `deviceId` then holds it. */
  claimLink(code: string, deviceId: string, now: number): Promise<ProjectorLink | null>;
  deleteLinks(sessionId: string): Promise<void>;
}

export type ClassroomStore = SessionStore & ProjectorLinkStore;
