import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { accountEndpoints } from '../../src/contract/account';
import { signInInstructor } from '../support/signInInstructor';
import { startTestServer, type TestServer } from '../support/startTestServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ purchases: undefined })));
afterAll(() => server.stop());

function runGrantPro(...args: string[]) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/grantPro.ts', ...args], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
}

test('the command grants Pro until the end of a day', async () => {
  const session = await signInInstructor(server, 'lecturer@example.edu');
  await runGrantPro('Lecturer@Example.edu', '--until', '2028-06-30');
  expect((await session.reloadAccount()).plan).toEqual({
    tier: 'pro',
    expiresAt: Date.UTC(2028, 5, 30, 23, 59, 59),
  });
});

test('the command fails for an address that has no account', async () => {
  await expect(runGrantPro('nobody@example.edu')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the address'),
  });
});

test('a server without a purchase verifier accepts no receipt', async () => {
  const session = await signInInstructor(server);
  const redemption = session.callEndpoint(accountEndpoints.redeemReceipt, { receipt: 'receipt' });
  await expect(redemption).rejects.toMatchObject({ code: 'purchases-unavailable' });
});
