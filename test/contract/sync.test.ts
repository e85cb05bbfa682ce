import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { syncEndpoints } from '../../src/contract/sync';
import { createRange } from '../../src/domain/common/collections';
import { TARGET_PAGE_BYTES } from '../../src/domain/sync/limits';
import { describeContract } from '../support/describeContract';
import { signInInstructor } from '../support/signInInstructor';

const FILE = { id: 'f'.repeat(32), chunkCount: 2 };
const FIRST_CHUNK = { fileId: FILE.id, chunkIndex: 0 };
const CIPHERTEXT = 'AQID';

function buildBlob(overrides = {}) {
  const id = randomBytes(16).toString('hex');
  return { id, updatedAt: 1, formatVersion: 1, ciphertext: CIPHERTEXT, ...overrides };
}

describeContract('sync', target => {
  async function createAccount() {
    const session = await signInInstructor(target);
    const workspaceId = randomUUID();
    const callSync = (name, input = {}) =>
      session.callEndpoint(syncEndpoints[name], { workspaceId, ...input });
    await callSync('createWorkspace', { formatVersion: 1, wrappedKey: CIPHERTEXT });
    return {
      workspaceId,
      callSync,
      pushBlobs: (blobs, cursor = null) => callSync('pushBlobs', { blobs, cursor }),
      pullBlobs: (cursor = null) => callSync('pullBlobs', { cursor }),
    };
  }

  async function createAccountWithChunk() {
    const account = await createAccount();
    const blob = buildBlob();
    const { cursor } = await account.pushBlobs([{ ...blob, file: FILE }]);
    await account.callSync('pushChunk', { ...FIRST_CHUNK, ciphertext: CIPHERTEXT });
    return { ...account, blob, cursor };
  }

  test('a second workspace does not replace the first', async () => {
    const { workspaceId, callSync } = await createAccount();
    const second = { workspaceId: randomUUID(), formatVersion: 1, wrappedKey: 'BAUG' };
    expect(await callSync('createWorkspace', second)).toMatchObject({
      workspaceId,
      wrappedKey: CIPHERTEXT,
    });
  });

  test('a pull returns only what was pushed after its cursor', async () => {
    const { pushBlobs, pullBlobs } = await createAccount();
    const { cursor } = await pushBlobs([buildBlob()]);
    const laterBlob = buildBlob();
    await pushBlobs([laterBlob], cursor);
    expect((await pullBlobs(cursor)).blobs).toEqual([laterBlob]);
  });

  test('a pull is split into pages by size', async () => {
    const { pushBlobs, pullBlobs } = await createAccount();
    const ciphertext = randomBytes(TARGET_PAGE_BYTES / 2).toString('base64');
    await pushBlobs(createRange(3).map(() => buildBlob({ ciphertext })));
    const first = await pullBlobs();
    const second = await pullBlobs(first.cursor);
    expect([first.blobs.length, first.hasMore]).toEqual([2, true]);
    expect([second.blobs.length, second.hasMore]).toEqual([1, false]);
  });

  test('a push on an earlier revision stores nothing', async () => {
    const { pushBlobs, pullBlobs } = await createAccount();
    await pushBlobs([buildBlob()]);
    await expect(pushBlobs([buildBlob()])).rejects.toMatchObject({ code: 'stale-revision' });
    expect((await pullBlobs()).blobs).toHaveLength(1);
  });

  test('a push that names one blob twice is invalid', async () => {
    const { pushBlobs } = await createAccount();
    const blob = buildBlob();
    await expect(pushBlobs([blob, blob])).rejects.toMatchObject({ code: 'invalid-input' });
  });

  test('concurrent pushes never make a pull skip a row', async () => {
    const { pushBlobs, pullBlobs } = await createAccount();
    const blobsByWriter = createRange(6).map(() => createRange(6).map(() => buildBlob()));
    const expectedIds = blobsByWriter.flat().map(blob => blob.id);

    async function runWriter(pendingBlobs) {
      let cursor = null;
      while (pendingBlobs.length > 0) {
        ({ cursor } = await pullBlobs(cursor));
        await pushBlobs([pendingBlobs[0]], cursor).then(
          () => pendingBlobs.shift(),
          error => expect(error.code).toBe('stale-revision'),
        );
      }
    }
    const writers = Promise.all(blobsByWriter.map(runWriter));

    const pulledIds = [];
    let page = { cursor: null };
    let isLastPull = false;
    while (!isLastPull) {
      isLastPull = blobsByWriter.every(pendingBlobs => pendingBlobs.length === 0);
      page = await pullBlobs(page.cursor);
      pulledIds.push(...page.blobs.map(blob => blob.id));
    }
    await writers;
    expect(pulledIds.sort()).toEqual(expectedIds.sort());
  });

  test.each([
    ['pullBlobs', { cursor: null }],
    ['pushBlobs', { cursor: null, blobs: [buildBlob()] }],
    ['listIncompleteFiles', {}],
    ['pullChunk', FIRST_CHUNK],
    ['pushChunk', { ...FIRST_CHUNK, ciphertext: CIPHERTEXT }],
  ])("%s is refused for another account's workspace", async (name, input) => {
    const { workspaceId } = await createAccountWithChunk();
    const other = await createAccount();
    await expect(other.callSync(name, { ...input, workspaceId })).rejects.toMatchObject({
      code: 'workspace-gone',
    });
  });

  test("an account's own workspace shows none of another's data", async () => {
    await createAccountWithChunk();
    const other = await createAccount();
    expect((await other.pullBlobs()).blobs).toEqual([]);
    expect(await other.callSync('pullChunk', FIRST_CHUNK)).toEqual({ ciphertext: null });
  });

  test('an incomplete file is listed with its stored chunk count', async () => {
    const { callSync } = await createAccountWithChunk();
    const { files } = await callSync('listIncompleteFiles');
    expect(files).toEqual([{ fileId: FILE.id, storedChunkCount: 1 }]);
  });

  test('a repeated chunk is charged once', async () => {
    const { callSync } = await createAccountWithChunk();
    const { usedBytes } = await callSync('getWorkspace');
    await callSync('pushChunk', { ...FIRST_CHUNK, ciphertext: CIPHERTEXT });
    expect(await callSync('getWorkspace')).toMatchObject({ usedBytes });
  });

  test('chunks are deleted and their storage freed when no blob refers to them', async () => {
    const { callSync, pushBlobs, blob, cursor } = await createAccountWithChunk();
    const { usedBytes } = await callSync('getWorkspace');
    await pushBlobs([blob], cursor);
    expect(await callSync('pullChunk', FIRST_CHUNK)).toEqual({ ciphertext: null });
    expect(await callSync('getWorkspace')).toMatchObject({ usedBytes: usedBytes / 2 });
  });
});
