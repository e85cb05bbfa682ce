import { randomUUID } from 'node:crypto';
import type { Mailbox } from '../../dev/mailbox/createMailbox';
import { authEndpoints } from '../../src/contract/auth';
import type { Backend } from '../../src/services/backend/createBackend';
import { createSession } from '../../src/services/backend/createSession';
import { createMemoryStore } from './createMemoryStore';

interface SignInTarget {
  backend: Backend;
  mailbox: Mailbox;
}

export async function requestSignInCode(
  { backend, mailbox }: SignInTarget,
  address = `${randomUUID()}@example.edu`,
) {
  const recipient = { channel: 'email', address } as const;
  await backend.callEndpoint(authEndpoints.requestSignInCode, { recipient });
  return { recipient, code: mailbox.listMessages(address)[0].code };
}

/** Returns the raw tokens of `address`, by default a new account. */
export async function issueCredentials(target: SignInTarget, address?: string) {
  return target.backend.callEndpoint(
    authEndpoints.redeemSignInCode,
    await requestSignInCode(target, address),
  );
}

/** Returns a signed-in session, which refreshes its token when the test clock passes its expiry. */
export async function signInInstructor(
  target: SignInTarget,
  address?: string,
  secrets = createMemoryStore(),
) {
  const session = createSession(target.backend, secrets);
  const { recipient, code } = await requestSignInCode(target, address);
  await session.signIn(recipient, code);
  return session;
}
