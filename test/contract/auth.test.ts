import { expect, test } from 'vitest';
import { authEndpoints } from '../../src/contract/auth';
import { CODE_SEND_LIMIT } from '../../src/domain/account/signIn';
import { createRange } from '../../src/domain/common/collections';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/common/time';
import { describeContract } from '../support/describeContract';
import { issueCredentials, requestSignInCode } from '../support/signInInstructor';

const CODE_REJECTED = { code: 'code-rejected', status: 403 };
const UNAUTHENTICATED = { code: 'unauthenticated', status: 401 };

describeContract('sign-in codes', target => {
  const redeemCode = input => target.backend.callEndpoint(authEndpoints.redeemSignInCode, input);
  const submitWrongCodes = ({ recipient }, attemptCount) =>
    Promise.allSettled(
      createRange(attemptCount).map(() => redeemCode({ recipient, code: 'xxxxxx' })),
    );

  test('the first sign-in creates a free account', async () => {
    const { account } = await issueCredentials(target, 'first@example.edu');
    expect(account).toMatchObject({ address: 'first@example.edu', plan: { tier: 'free' } });
  });

  test('an address in another letter case reaches the same account', async () => {
    const { account } = await issueCredentials(target, 'case@example.edu');
    const { code } = await requestSignInCode(target, 'case@example.edu');
    const second = await redeemCode({
      recipient: { channel: 'email', address: ' Case@Example.EDU' },
      code,
    });
    expect(second.account.id).toBe(account.id);
  });

  test('a phone number gets its code by SMS', async () => {
    const recipient = { channel: 'sms', address: '+90 555 010 00 01' } as const;
    await target.backend.callEndpoint(authEndpoints.requestSignInCode, { recipient });
    const [{ code }] = target.mailbox.listMessages('+905550100001');
    expect((await redeemCode({ recipient, code })).account.address).toBe('+905550100001');
  });

  test('a code works once, even when it is submitted in parallel', async () => {
    const input = await requestSignInCode(target);
    const attempts = await Promise.allSettled(createRange(4).map(() => redeemCode(input)));
    expect(attempts.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('a code expires after 10 minutes', async () => {
    const input = await requestSignInCode(target);
    target.clock.advanceBy(10 * MINUTE_MS);
    await expect(redeemCode(input)).rejects.toMatchObject(CODE_REJECTED);
  });

  test('the right code works on the fifth attempt', async () => {
    const input = await requestSignInCode(target);
    await submitWrongCodes(input, 4);
    await expect(redeemCode(input)).resolves.toHaveProperty('accessToken');
  });

  test('five wrong attempts invalidate the code', async () => {
    const input = await requestSignInCode(target);
    await submitWrongCodes(input, 5);
    await expect(redeemCode(input)).rejects.toMatchObject(CODE_REJECTED);
  });

  test('sends to one address are throttled for an hour', async () => {
    const sendCode = () => requestSignInCode(target, 'throttled@example.edu');
    await Promise.all(createRange(CODE_SEND_LIMIT.maxCount).map(sendCode));
    await expect(sendCode()).rejects.toMatchObject({ code: 'rate-limited' });
    target.clock.advanceBy(HOUR_MS);
    await expect(sendCode()).resolves.toHaveProperty('code');
  });
});

describeContract('session tokens', target => {
  const refreshSession = ({ refreshToken }) =>
    target.backend.callEndpoint(authEndpoints.refreshSession, { refreshToken });
  const getAccount = token => target.backend.callEndpoint(authEndpoints.getAccount, {}, token);

  test('an access token expires after 15 minutes', async () => {
    const { accessToken } = await issueCredentials(target);
    target.clock.advanceBy(15 * MINUTE_MS);
    await expect(getAccount(accessToken)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('a refresh gives a working access token', async () => {
    const credentials = await issueCredentials(target);
    target.clock.advanceBy(HOUR_MS);
    const { accessToken } = await refreshSession(credentials);
    expect(await getAccount(accessToken)).toEqual(credentials.account);
  });

  test('a used refresh token returns the same successor within two minutes', async () => {
    const credentials = await issueCredentials(target);
    const successor = await refreshSession(credentials);
    target.clock.advanceBy(2 * MINUTE_MS - 1);
    expect((await refreshSession(credentials)).refreshToken).toBe(successor.refreshToken);
  });

  test('a used refresh token is refused after two minutes', async () => {
    const credentials = await issueCredentials(target);
    await refreshSession(credentials);
    target.clock.advanceBy(2 * MINUTE_MS);
    await expect(refreshSession(credentials)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('revoking a session also revokes the token before it', async () => {
    const credentials = await issueCredentials(target);
    const { refreshToken } = await refreshSession(credentials);
    await target.backend.callEndpoint(authEndpoints.revokeSession, { refreshToken });
    await expect(refreshSession(credentials)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('an oversized request body is refused', async () => {
    await expect(refreshSession({ refreshToken: 'x'.repeat(70_000) })).rejects.toMatchObject({
      status: 413,
    });
  });
});
