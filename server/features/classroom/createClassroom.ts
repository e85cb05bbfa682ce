import { randomInt } from 'node:crypto';
import {
  classroomRefusals,
  type OpenSessionInput,
  type SessionKind,
} from '../../../src/contract/classroom';
import { commonRefusals } from '../../../src/contract/refusal';
import { hashStudentNumber } from '../../../src/domain/classroom/hashStudentNumber';
import { createJoinCode } from '../../../src/domain/classroom/joinCode';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/common/time';
import type { ServerContext } from '../../context';
import { RefusalError } from '../../http/route';
import type { TokenClaims } from '../../tokenSigner';
import type { JoinedDevice } from './admitStudent';
import type { NoticePublisher } from './notices';
import { signValue } from './signedValues';
import type { ClassroomSession, ClassroomStore } from './store';

const OPEN_LIMIT_PER_ACCOUNT = { maxCount: 200, windowMs: HOUR_MS };
const ROSTER_MISS_LIMIT_PER_DEVICE = { maxCount: 10, windowMs: 2 * MINUTE_MS };

/** `staff` is the instructor's screens and the projector. */
type Audience = 'staff' | 'students';

export function createRandomCode(): string {
  return createJoinCode(alphabetSize => randomInt(alphabetSize));
}

export type Classroom = ReturnType<typeof createClassroom>;

/** What live activities and attendance share: ownership, rosters, tokens and change notices. */
export function createClassroom(
  { clock, rateLimiter, tokenSigner }: ServerContext,
  store: ClassroomStore,
  publishNotice: NoticePublisher,
) {
  // Student numbers are easy to enumerate, so stored hashes also depend on the server's secret.
  const rehash = (hash: string) => tokenSigner.computeMac('roster', hash).toString('base64url');
  const rehashRoster = (hashes: string[]) => [...new Set(hashes)].map(rehash);

  function getNoticeChannel(sessionId: string, audience: Audience): string {
    return signValue(tokenSigner, 'notice-channel', `${sessionId.toLowerCase()}:${audience}`);
  }

  function notifyAudiences(sessionId: string, ...audiences: Audience[]): void {
    for (const audience of audiences) publishNotice(getNoticeChannel(sessionId, audience));
  }

  /** Another account's session is refused like one that does not exist. */
  function assertOwner(
    session: ClassroomSession | null,
    accountId: string,
    kind?: SessionKind,
  ): asserts session {
    if (session?.accountId !== accountId || (kind && session.kind !== kind)) {
      throw new RefusalError(commonRefusals.notFound);
    }
  }

  async function getOwnedSession(accountId: string, sessionId: string, kind?: SessionKind) {
    const session = await store.findSession(sessionId);
    assertOwner(session, accountId, kind);
    return session;
  }

  /** A retry with the same `sessionId` returns the session that the first call opened. */
  async function openSession(accountId: string, kind: SessionKind, input: OpenSessionInput) {
    if (!(await rateLimiter.tryConsume(`open-session:${accountId}`, OPEN_LIMIT_PER_ACCOUNT))) {
      throw new RefusalError(commonRefusals.rateLimited);
    }
    const { sessionId: id, courseId, title, rosterHashes } = input;
    let session = await store.findSession(id);
    while (!session) {
      const fields = { id, accountId, courseId, kind, title, startedAt: clock.now() };
      await store.insertSession(
        { ...fields, joinCode: createRandomCode() },
        rehashRoster(rosterHashes),
      );
      session = await store.findSession(id);
    }
    assertOwner(session, accountId, kind);
    return session;
  }

  async function replaceRoster(accountId: string, sessionId: string, rosterHashes: string[]) {
    const session = await getOwnedSession(accountId, sessionId);
    if (session.endedAt !== null) throw new RefusalError(classroomRefusals.sessionClosed);
    await store.replaceRoster(sessionId, rehashRoster(rosterHashes));
    notifyAudiences(sessionId, 'staff');
  }

  /** Refusals are limited for each device, so that a join token cannot enumerate the roster. */
  async function assertOnRoster(
    { sessionId, deviceId }: JoinedDevice,
    rosterSize: number,
    studentNumber: string,
  ): Promise<void> {
    if (rosterSize === 0) return;
    const limitKey = rehash(`miss:${sessionId}:${deviceId}`);
    if (await rateLimiter.isExhausted(limitKey, ROSTER_MISS_LIMIT_PER_DEVICE)) {
      throw new RefusalError(commonRefusals.rateLimited);
    }
    const numberHash = rehash(hashStudentNumber(sessionId, studentNumber));
    if (await store.hasRosterEntry(sessionId, numberHash)) return;
    await rateLimiter.tryConsume(limitKey, ROSTER_MISS_LIMIT_PER_DEVICE);
    throw new RefusalError(classroomRefusals.notOnRoster);
  }

  /** Returns the session of a projector token whose link has not been revoked. */
  async function authorizeProjector(claims: TokenClaims, kind: SessionKind) {
    const links = await store.listLinks(claims.subject);
    const session = await store.findSession(claims.subject);
    if (session?.kind !== kind || !links.some(link => link.code === claims.details?.code)) {
      throw new RefusalError(classroomRefusals.projectorLinkUnusable);
    }
    return session;
  }

  return {
    store,
    getNoticeChannel,
    notifyAudiences,
    getOwnedSession,
    openSession,
    replaceRoster,
    assertOnRoster,
    authorizeProjector,
  };
}
