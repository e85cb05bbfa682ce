import { syncEndpoints, syncRefusals } from '../../../src/contract/sync';
import { DEFAULT_SYNC_QUOTA_BYTES } from '../../../src/domain/sync/limits';
import type { ServerContext } from '../../context';
import { type Caller, createRoute, RefusalError, type Route } from '../../http/route';
import type { TokenClaims } from '../../tokenSigner';
import { pullBlobs, pushBlobs, pushChunk } from './actions';
import type { LockedWorkspace, SyncStore } from './store';

export function createSyncRoutes(
  context: Pick<ServerContext, 'syncQuotaBytes'>,
  store: SyncStore,
): Route[] {
  const quotaBytes = context.syncQuotaBytes ?? DEFAULT_SYNC_QUOTA_BYTES;

  /** The account comes from the token alone, so no input can reach another account's data. */
  function withWorkspace<Input extends { workspaceId: string }, Output>(
    handle: (workspace: LockedWorkspace, input: Input) => Promise<Output>,
  ) {
    return (input: Input, { claims }: Caller<TokenClaims>) =>
      store.lockWorkspace(claims.subject, async workspace => {
        if (workspace?.workspaceId !== input.workspaceId) {
          throw new RefusalError(syncRefusals.workspaceGone);
        }
        return handle(workspace, input);
      });
  }

  return [
    createRoute(syncEndpoints.getWorkspace, async (_input, { claims }) => {
      const workspace = await store.findWorkspace(claims.subject);
      return { workspace, usedBytes: workspace?.usedBytes ?? 0, quotaBytes };
    }),
    createRoute(syncEndpoints.createWorkspace, async (key, { claims }) => {
      await store.createWorkspace(claims.subject, key);
      const workspace = await store.findWorkspace(claims.subject);
      if (!workspace) throw new RefusalError(syncRefusals.workspaceGone);
      return workspace;
    }),
    createRoute(syncEndpoints.deleteWorkspace, async (_input, { claims }) => {
      await store.deleteWorkspace(claims.subject);
      return {};
    }),
    createRoute(
      syncEndpoints.pullBlobs,
      withWorkspace((workspace, { cursor }) => pullBlobs(workspace, cursor)),
    ),
    createRoute(
      syncEndpoints.pushBlobs,
      withWorkspace((workspace, push) => pushBlobs(workspace, push, quotaBytes)),
    ),
    createRoute(
      syncEndpoints.listIncompleteFiles,
      withWorkspace(async workspace => ({ files: await workspace.listIncompleteFiles() })),
    ),
    createRoute(
      syncEndpoints.pushChunk,
      withWorkspace(async (workspace, chunk) => {
        await pushChunk(workspace, chunk, quotaBytes);
        return {};
      }),
    ),
    createRoute(
      syncEndpoints.pullChunk,
      withWorkspace(async (workspace, key) => ({
        ciphertext: (await workspace.findChunk(key))?.toString('base64') ?? null,
      })),
    ),
  ];
}
