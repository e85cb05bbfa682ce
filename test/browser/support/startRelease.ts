import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { dropDatabase, ensureDatabase } from '../../../dev/server/localDatabase';

async function startSmtpServer() {
  const messages: string[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acknowledge) {
      messages.push(await text(stream));
      acknowledge();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;
  return { server, messages, url: `smtp://127.0.0.1:${port}` };
}

/** Builds the release outside the checkout and runs it on a new database and a local SMTP server. */
export async function startRelease() {
  const directory = await mkdtemp(path.join(tmpdir(), 'marksheaf-release-'));
  await promisify(execFile)('npm', ['run', 'build', '--', directory]);
  const smtp = await startSmtpServer();
  const databaseName = `marksheaf_test_${randomBytes(6).toString('hex')}`;

  const child = spawn(process.execPath, ['server/main.mjs'], {
    cwd: directory,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: await ensureDatabase(databaseName),
      SERVER_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: smtp.url,
      MAIL_FROM: 'codes@example.edu',
      PORT: '0',
    },
  });
  const logLines: string[] = [];
  const log = createInterface(child.stdout).on('line', line => logLines.push(line));
  const [firstLine] = await once(log, 'line');

  return {
    directory,
    logLines,
    url: `http://localhost:${JSON.parse(firstLine).port}`,
    readSignInCode: () => /sign-in code: (\d{6})/.exec(smtp.messages.at(-1) ?? '')?.[1] ?? '',
    /** Sends SIGTERM, cleans up, and returns the server's exit code. */
    async stop(): Promise<number> {
      child.kill('SIGTERM');
      const [exitCode] = await once(child, 'exit');
      smtp.server.close();
      await dropDatabase(databaseName);
      await rm(directory, { recursive: true });
      return exitCode;
    },
  };
}
