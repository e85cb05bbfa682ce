import {
  type Admission,
  classroomRefusals,
  type SessionKind,
} from '../../../src/contract/classroom';
import { commonRefusals } from '../../../src/contract/refusal';
import { parseJoinCode } from '../../../src/domain/classroom/joinCode';
import type { ServerContext } from '../../context';
import { RefusalError } from '../../http/route';
import type { TokenClaims } from '../../tokenSigner';
import { createGuessLimiter, type ClientIdentity } from './guessLimiter';
import type { ClassroomSession } from './store';

/**
 * Finds the session of one kind that a code stands for. A method resolves null for a code that it
 * does not know. It may throw a RefusalError for one that has expired, which counts as no guess.
 */
export interface CodeResolver {
  joinTokenLifetimeMs: number;
  /** `code` has six upper-case characters. */
  resolveTypedCode(code: string): Promise<ClassroomSession | null>;
  resolveQrToken(token: string): Promise<ClassroomSession | null>;
}

export interface JoinedDevice {
  sessionId: string;
  deviceId: string;
}

/** Returns what a verified join token is bound to. A token of another `kind` is refused. */
export function readJoinToken({ subject, details }: TokenClaims, kind: SessionKind): JoinedDevice {
  if (details?.kind !== kind) throw new RefusalError(commonRefusals.forbidden);
  return { sessionId: subject, deviceId: String(details.deviceId) };
}

export function createStudentAdmitter(context: ServerContext, resolvers: CodeResolver[]) {
  const guessLimiter = createGuessLimiter(context, 'join');

  function issueAdmission(session: ClassroomSession, deviceId: string, lifetimeMs: number) {
    if (session.endedAt !== null) throw new RefusalError(classroomRefusals.sessionClosed);
    const { id: sessionId, kind, title } = session;
    const token = context.tokenSigner.signToken({
      role: 'student',
      subject: sessionId,
      expiresAt: context.clock.now() + lifetimeMs,
      details: { kind, deviceId },
    });
    return { kind, sessionId, title, token };
  }

  return async (code: string, client: ClientIdentity): Promise<Admission> => {
    const typedCode = parseJoinCode(code);
    // A QR token is signed and cannot be guessed, so it is never throttled.
    if (typedCode && (await guessLimiter.isBlocked(client))) {
      throw new RefusalError(classroomRefusals.tooManyGuesses);
    }
    for (const resolver of resolvers) {
      const session = typedCode
        ? await resolver.resolveTypedCode(typedCode)
        : await resolver.resolveQrToken(code);
      if (session) return issueAdmission(session, client.deviceId, resolver.joinTokenLifetimeMs);
    }
    if (typedCode) await guessLimiter.countFailure(client);
    throw new RefusalError(classroomRefusals.unknownCode);
  };
}
