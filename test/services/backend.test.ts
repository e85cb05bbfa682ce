import { afterEach, expect, test, vi } from 'vitest';
import { authEndpoints } from '../../src/contract/auth';
import { ConnectionError } from '../../src/contract/errors';
import { commonRefusals } from '../../src/contract/refusal';
import { DAY_MS, HOUR_MS } from '../../src/domain/common/time';
import { createSession } from '../../src/services/backend/createSession';
import { createMemoryBackend } from '../support/createMemoryBackend';
import { createMemoryStore } from '../support/createMemoryStore';
import { signInInstructor } from '../support/signInInstructor';

const REFRESH_PATH = '/api/auth/refresh';

afterEach(() => void vi.useRealTimers());

test('a call that takes over 10 s fails with ConnectionError', async () => {
  vi.useFakeTimers();
  const server = createMemoryBackend();
  server.setFaults(() => ({ kind: 'delay', delayMs: 11_000 }));
  const outcome = server.backend
    .callEndpoint(authEndpoints.getSignInChannels, {})
    .catch(error => error);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toBeInstanceOf(ConnectionError);
});

test('a refusal carries the message that the server sent', async () => {
  const server = createMemoryBackend();
  server.setFaults(() => ({ kind: 'refuse', refusal: commonRefusals.forbidden }));
  await expect(server.backend.callEndpoint(authEndpoints.getSignInChannels, {})).rejects.toThrow(
    'You do not have access to this.',
  );
});

test('the server refuses in the language of the client', async () => {
  const { backend } = createMemoryBackend().connectClient('tr');
  await expect(backend.callEndpoint(authEndpoints.getAccount, {})).rejects.toThrow(
    'Oturumunuz sona erdi',
  );
});

test('parallel calls with an expired token share one refresh', async () => {
  const server = createMemoryBackend();
  const session = await signInInstructor(server);
  server.clock.advanceBy(HOUR_MS);
  await Promise.all([session.reloadAccount(), session.reloadAccount(), session.reloadAccount()]);
  expect(server.requestPaths.filter(path => path === REFRESH_PATH)).toHaveLength(1);
});

test('a rejected refresh marks the session expired and keeps the account', async () => {
  const server = createMemoryBackend();
  const session = await signInInstructor(server, 'ada@example.edu');
  server.clock.advanceBy(365 * DAY_MS);
  await expect(session.reloadAccount()).rejects.toMatchObject({ status: 401 });
  expect(session.store.getState()).toMatchObject({
    isExpired: true,
    account: { address: 'ada@example.edu' },
  });
});

test('a network failure during a refresh does not expire the session', async () => {
  const server = createMemoryBackend();
  const session = await signInInstructor(server);
  server.clock.advanceBy(HOUR_MS);
  server.setFaults(path => (path === REFRESH_PATH ? { kind: 'loseResponse' } : null));
  await expect(session.reloadAccount()).rejects.toBeInstanceOf(ConnectionError);
  expect(session.store.getState().isExpired).toBe(false);
});

test('a session is restored without a connection', async () => {
  const server = createMemoryBackend();
  const secrets = createMemoryStore();
  await signInInstructor(server, 'ada@example.edu', secrets);
  server.setFaults(() => ({ kind: 'fail' }));
  const restored = createSession(server.backend, secrets);
  await restored.restoreCredentials();
  expect(restored.store.getState().account?.address).toBe('ada@example.edu');
});
