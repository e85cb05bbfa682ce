import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { pino } from 'pino';
import { createSqlAuthStore } from '../../server/features/auth/sqlStore';
import { createTokenSigner } from '../../server/tokenSigner';
import { HOUR_MS, systemClock } from '../../src/domain/common/time';
import { createBackend } from '../../src/services/backend/createBackend';
import type { ClassroomServices } from '../../src/services/classroom/classroomServices';
import type { ResourceUsage } from './reportResourceUsage';
import { createTestDatabase } from './startTestServer';

/** A new database with one instructor, for any number of server processes to share. */
export async function createDeployment() {
  const database = await createTestDatabase(pino({ level: 'silent' }));
  const secret = randomBytes(32).toString('hex');
  const account = await createSqlAuthStore(database.db).findOrCreateAccount('ada@example.edu');
  const instructorToken = createTokenSigner(secret, systemClock).signToken({
    role: 'instructor',
    subject: account.id,
    expiresAt: Date.now() + HOUR_MS,
  });
  return { ...database, secret, instructorToken };
}

type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** Runs server/main.ts in a child process, on a free loopback port. It sends no mail. */
export async function startServerProcess({ databaseUrl, secret, instructorToken }: Deployment) {
  const child = fork('server/main.ts', {
    execArgv: ['--require', 'tsx/cjs', '--require', './test/support/reportResourceUsage.ts'],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SERVER_SECRET: secret,
      SMTP_URL: 'smtp://unused.invalid',
      MAIL_FROM: 'unused@unused.invalid',
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  const exited = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    if (!child.stdout) throw new Error('The server process has no stdout pipe');
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      if (entry.msg === 'Listening') resolve(entry.port);
    });
    void exited.then(([exitCode]) => reject(new Error(`Server exited with code ${exitCode}`)));
  });

  const serverUrl = `http://127.0.0.1:${port}`;
  const backend = createBackend({ serverUrl, getLanguage: () => 'en' });
  const session: ClassroomServices['session'] = {
    callEndpoint: (endpoint, input) => backend.callEndpoint(endpoint, input, instructorToken),
  };
  return {
    serverUrl,
    backend,
    session,
    async getResourceUsage(): Promise<ResourceUsage> {
      child.send('usage');
      return (await once(child, 'message'))[0];
    },
    async killProcess(): Promise<void> {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
