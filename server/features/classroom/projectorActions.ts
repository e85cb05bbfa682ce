import { type Admission, classroomRefusals } from '../../../src/contract/classroom';
import { commonRefusals } from '../../../src/contract/refusal';
import { parseJoinCode } from '../../../src/domain/classroom/joinCode';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/common/time';
import type { ServerContext } from '../../context';
import { RefusalError } from '../../http/route';
import { type Classroom, createRandomCode } from './createClassroom';
import { createGuessLimiter, type ClientIdentity } from './guessLimiter';

const UNUSED_LINK_LIFETIME_MS = 15 * MINUTE_MS;
const PROJECTOR_TOKEN_LIFETIME_MS = DAY_MS;

export function createProjectorActions(context: ServerContext, classroom: Classroom) {
  const { clock, tokenSigner } = context;
  const { store } = classroom;
  const guessLimiter = createGuessLimiter(context, 'projector');

  async function getStatus(accountId: string, sessionId: string) {
    await classroom.getOwnedSession(accountId, sessionId);
    const links = await store.listLinks(sessionId);
    const unusedLink = links.find(link => link.deviceId === null && link.expiresAt > clock.now());
    return {
      unusedCode: unusedLink?.code ?? null,
      screenCount: links.filter(link => link.deviceId !== null).length,
      noticeChannel: classroom.getNoticeChannel(sessionId, 'staff'),
    };
  }

  async function createLink(accountId: string, sessionId: string): Promise<string> {
    const { unusedCode } = await getStatus(accountId, sessionId);
    if (unusedCode) return unusedCode;
    const code = createRandomCode();
    const expiresAt = clock.now() + UNUSED_LINK_LIFETIME_MS;
    const isInserted = await store.insertLink({ code, sessionId, expiresAt });
    return isInserted ? code : createLink(accountId, sessionId);
  }

  async function revokeLinks(accountId: string, sessionId: string): Promise<void> {
    await classroom.getOwnedSession(accountId, sessionId);
    await store.deleteLinks(sessionId);
    classroom.notifyAudiences(sessionId, 'staff');
  }

  async function admitProjector(typedCode: string, client: ClientIdentity): Promise<Admission> {
    if (await guessLimiter.isBlocked(client)) throw new RefusalError(commonRefusals.rateLimited);
    const code = parseJoinCode(typedCode);
    const link = code ? await store.claimLink(code, client.deviceId, clock.now()) : null;
    const session = link && (await store.findSession(link.sessionId));
    if (!session) {
      await guessLimiter.countFailure(client);
      throw new RefusalError(classroomRefusals.projectorLinkUnusable);
    }
    classroom.notifyAudiences(session.id, 'staff');
    const token = tokenSigner.signToken({
      role: 'projector',
      subject: session.id,
      expiresAt: clock.now() + PROJECTOR_TOKEN_LIFETIME_MS,
      details: { code },
    });
    return { kind: session.kind, sessionId: session.id, title: session.title, token };
  }

  return { getStatus, createLink, revokeLinks, admitProjector };
}
