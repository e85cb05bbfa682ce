import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { ConnectionError } from '../../../src/contract/errors';
import { syncEndpoints } from '../../../src/contract/sync';
import { FILE_CHUNK_BYTES } from '../../../src/domain/sync/limits';
import { readSyncProgress } from '../../../src/services/sync/readSyncProgress';
import { createDirectServer } from '../../support/sync/createDirectServer';
import {
  createSyncedPair,
  editStem,
  putPicture,
  readStem,
} from '../../support/sync/createSyncedPair';

const FOUR_CHUNKS = randomBytes(3 * FILE_CHUNK_BYTES + 1);

async function interruptAtThirdChunk(server, device, chunkEndpoint) {
  server.setFaults((endpoint, { chunkIndex }) =>
    endpoint === chunkEndpoint && chunkIndex === 2 ? { kind: 'fail' } : null,
  );
  await expect(device.client.runRound()).rejects.toThrow(ConnectionError);
  server.setFaults(() => null);
  server.takeInputs(chunkEndpoint);
}

async function createPairWithLargeFile(server) {
  const pair = await createSyncedPair(server);
  await putPicture(pair.phone, 'large', FOUR_CHUNKS);
  return pair;
}

const takeChunkIndexes = (server, endpoint) =>
  server.takeInputs(endpoint).map(input => input.chunkIndex);

test('an interrupted upload resumes at the missing chunk', async () => {
  const { server, phone } = await createPairWithLargeFile();
  await interruptAtThirdChunk(server, phone, syncEndpoints.pushChunk);
  await phone.client.runRound();
  expect(takeChunkIndexes(server, syncEndpoints.pushChunk)).toEqual([2, 3]);
});

test('an interrupted download resumes, and gives the same bytes', async () => {
  const { server, phone, laptop } = await createPairWithLargeFile();
  await phone.client.runRound();
  await interruptAtThirdChunk(server, laptop, syncEndpoints.pullChunk);
  await laptop.client.runRound();
  expect(takeChunkIndexes(server, syncEndpoints.pullChunk)).toEqual([2, 3]);
  expect(FOUR_CHUNKS.equals((await laptop.workspace.readFile('large')).bytes)).toBe(true);
});

test('records arrive while a file is still uploading', async () => {
  const { server, phone, laptop } = await createPairWithLargeFile();
  await editStem(phone, 'Edited');
  await interruptAtThirdChunk(server, phone, syncEndpoints.pushChunk);
  await laptop.client.runRound();
  expect(await readStem(laptop)).toBe('Edited');
  expect(await readSyncProgress(laptop.replica)).toMatchObject({ pendingDownloadCount: 1 });
});

test('a file counts as waiting after its record has been uploaded', async () => {
  const { server, phone } = await createPairWithLargeFile();
  server.setFaults(endpoint =>
    endpoint === syncEndpoints.listIncompleteFiles ? { kind: 'fail' } : null,
  );
  await expect(phone.client.runRound()).rejects.toThrow(ConnectionError);
  expect(await readSyncProgress(phone.replica)).toMatchObject({
    queuedRecordCount: 0,
    pendingUploadCount: 1,
  });
});

test('records still sync when files have filled the quota', async () => {
  const server = createDirectServer({ syncQuotaBytes: 2 * FILE_CHUNK_BYTES });
  const { phone, laptop } = await createPairWithLargeFile(server);
  await expect(phone.client.runRound()).rejects.toMatchObject({ code: 'quota-exceeded' });
  await editStem(phone, 'Edited');
  await expect(phone.client.runRound()).rejects.toMatchObject({ code: 'quota-exceeded' });
  await laptop.client.runRound();
  expect(await readStem(laptop)).toBe('Edited');
});
