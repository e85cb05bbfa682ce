import { afterAll, beforeAll, describe } from 'vitest';
import { createMemoryBackend } from './createMemoryBackend';
import { startTestServer, type TestServer } from './startTestServer';

export type ContractTarget = Pick<TestServer, 'backend' | 'clock' | 'mailbox' | 'purgeExpired'>;

/** Runs one suite against the real server and the in-memory backend. Read `target` inside tests. */
export function describeContract(
  title: string,
  defineSuite: (target: ContractTarget) => void,
): void {
  describe(`${title} (PostgreSQL server)`, () => {
    const server = {} as TestServer;
    beforeAll(async () => void Object.assign(server, await startTestServer()));
    afterAll(() => server.stop());
    defineSuite(server);
  });
  describe(`${title} (in-memory backend)`, () => defineSuite(createMemoryBackend()));
}
