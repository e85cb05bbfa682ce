import type { Account } from '../contract/auth';
import { systemClock } from '../domain/common/time';
import type { AppServices } from './createAppServices';
import { createWorkspace, type Workspace } from './workspace/createWorkspace';
import { openWorkspaceDatabase } from './workspace/openWorkspaceDatabase';

/** The services that exist while one account is signed in. */
export interface AccountServices {
  workspace: Workspace;
  close(): Promise<void>;
}

export async function openAccountServices(
  { platform, session, createId }: AppServices,
  account: Account,
): Promise<AccountServices> {
  const deviceId = await platform.getDeviceId();
  const database = await openWorkspaceDatabase(platform, account.address);
  try {
    const workspace = await createWorkspace({
      database,
      deviceId,
      createId,
      clock: systemClock,
      getPlan: () => (session.store.getState().account ?? account).plan,
    });
    return { workspace, close: workspace.close };
  } catch (error) {
    await database.close();
    throw error;
  }
}
