import { randomBytes, randomInt } from 'node:crypto';
import { type Account, authRefusals, type Credentials } from '../../../src/contract/auth';
import { commonRefusals } from '../../../src/contract/refusal';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  CODE_SEND_LIMIT,
  REFRESH_GRACE_PERIOD_MS,
  REFRESH_TOKEN_LIFETIME_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  type SignInAddress,
} from '../../../src/domain/account/signIn';
import { HOUR_MS } from '../../../src/domain/common/time';
import type { ServerContext } from '../../context';
import { type Caller, RefusalError } from '../../http/route';
import { composeSignInMessage } from './signInMessages';
import type { AuthStore } from './store';

/** High, because a whole campus can share one IP address. */
const SEND_LIMIT_PER_IP_ADDRESS = { maxCount: 500, windowMs: HOUR_MS };

export function createAuthActions(context: ServerContext, store: AuthStore) {
  const { clock, rateLimiter, tokenSigner } = context;
  const computeHash = (purpose: string, value: string) =>
    tokenSigner.computeMac(purpose, value).toString('base64url');
  const hashCode = (address: string, code: string) =>
    computeHash('sign-in-code', `${address}:${code}`);
  const hashRefreshToken = (token: string) => computeHash('refresh-token', token);

  function issueCredentials(account: Account, refreshToken: string): Credentials {
    const accessToken = tokenSigner.signToken({
      role: 'instructor',
      subject: account.id,
      expiresAt: clock.now() + ACCESS_TOKEN_LIFETIME_MS,
    });
    return { account, accessToken, refreshToken };
  }

  async function consumeSendLimits(address: string, ipAddress: string): Promise<void> {
    const isAllowed =
      (await rateLimiter.tryConsume(
        computeHash('send-by-ip', ipAddress),
        SEND_LIMIT_PER_IP_ADDRESS,
      )) &&
      (await rateLimiter.tryConsume(computeHash('send-to-address', address), CODE_SEND_LIMIT));
    if (!isAllowed) throw new RefusalError(commonRefusals.rateLimited);
  }

  async function sendCode({ channel, address }: SignInAddress, caller: Caller): Promise<void> {
    if (channel === 'sms' && !context.sms) throw new RefusalError(authRefusals.channelUnavailable);
    await consumeSendLimits(address, caller.ipAddress);

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    await store.saveCode(address, hashCode(address, code), clock.now() + SIGN_IN_CODE_LIFETIME_MS);

    const { subject, text } = composeSignInMessage(code, caller.language);
    try {
      if (channel === 'sms') await context.sms?.sendSms({ to: address, text: subject });
      else await context.mail.sendMail({ to: address, subject, text });
    } catch (error) {
      // A sender's error message can quote the recipient, so only its code is logged.
      const errorCode = error instanceof Error && 'code' in error ? error.code : undefined;
      context.logger.error({ channel, errorCode }, 'Sign-in code delivery failed');
      throw new RefusalError(authRefusals.deliveryFailed);
    }
  }

  async function redeemCode(address: string, code: string): Promise<Credentials> {
    const isRedeemed = await store.redeemCode(address, hashCode(address, code), clock.now());
    if (!isRedeemed) throw new RefusalError(authRefusals.codeRejected);

    const account = await store.findOrCreateAccount(address);
    const refreshToken = randomBytes(32).toString('base64url');
    const expiresAt = clock.now() + REFRESH_TOKEN_LIFETIME_MS;
    await store.createSession(account.id, hashRefreshToken(refreshToken), expiresAt);
    return issueCredentials(account, refreshToken);
  }

  async function getAccount(accountId: string): Promise<Account> {
    const account = await store.findAccount(accountId);
    if (!account) throw new RefusalError(commonRefusals.unauthenticated);
    return account;
  }

  async function refreshSession(refreshToken: string): Promise<Credentials> {
    // Deriving the successor gives a retry the same one, without storing any token in plain text.
    const successor = computeHash('refresh-successor', refreshToken);
    const now = clock.now();
    const accountId = await store.rotateRefreshToken(
      {
        tokenHash: hashRefreshToken(refreshToken),
        graceEndsAt: now + REFRESH_GRACE_PERIOD_MS,
        successorHash: hashRefreshToken(successor),
        successorExpiresAt: now + REFRESH_TOKEN_LIFETIME_MS,
      },
      now,
    );
    if (!accountId) throw new RefusalError(commonRefusals.unauthenticated);
    return issueCredentials(await getAccount(accountId), successor);
  }

  function revokeSession(refreshToken: string): Promise<void> {
    return store.deleteSession(hashRefreshToken(refreshToken));
  }

  return { sendCode, redeemCode, getAccount, refreshSession, revokeSession };
}
