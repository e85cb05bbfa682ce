import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pino } from 'pino';
import { buildServer } from '../../scripts/buildServer';
import { createSqlAuthStore } from '../../server/features/auth/sqlStore';
import { createTokenSigner } from '../../server/tokenSigner';
import { HOUR_MS, systemClock } from '../../src/domain/common/time';
import { createBackend } from '../../src/services/backend/createBackend';
import type { ClassroomServices } from '../../src/services/classroom/classroomServices';
import { createTestDatabase } from './startTestServer';

/** The server's release bundle and a new database with one instructor, for processes to share. */
export async function createDeployment() {
  const releaseDirectory = await mkdtemp(path.join(tmpdir(), 'marksheaf-'));
  await mkdir(path.join(releaseDirectory, 'web'));
  await buildServer(path.join(releaseDirectory, 'server'));
  const { db, databaseUrl, destroyDatabase } = await createTestDatabase(pino({ level: 'silent' }));
  const secret = randomBytes(32).toString('hex');
  const account = await createSqlAuthStore(db).findOrCreateAccount('ada@example.edu');
  const instructorToken = createTokenSigner(secret, systemClock).signToken({
    role: 'instructor',
    subject: account.id,
    expiresAt: Date.now() + HOUR_MS,
  });
  return {
    db,
    databaseUrl,
    secret,
    instructorToken,
    entryPath: path.join(releaseDirectory, 'server/main.mjs'),
    async destroyDeployment() {
      await destroyDatabase();
      await rm(releaseDirectory, { recursive: true });
    },
  };
}

type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** Runs the server in a child process, on a free loopback port. It sends no mail. */
export async function startServerProcess(deployment: Deployment) {
  const { entryPath, databaseUrl, secret, instructorToken } = deployment;
  const child = fork(entryPath, {
    execArgv: ['--require', './test/support/reportResourceUsage.cjs'],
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
    async getResourceUsage() {
      child.send('usage');
      const usage: NodeJS.ResourceUsage = (await once(child, 'message'))[0];
      return {
        cpuMs: (usage.userCPUTime + usage.systemCPUTime) / 1000,
        peakRssMb: usage.maxRSS / 1024,
      };
    },
    async killProcess(): Promise<void> {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
