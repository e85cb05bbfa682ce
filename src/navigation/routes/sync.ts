import { BackupScreen } from '../../screens/sync/BackupScreen';
import { ConflictLogScreen } from '../../screens/sync/conflicts/ConflictLogScreen';
import { RestoreWorkspaceScreen } from '../../screens/sync/RestoreWorkspaceScreen';
import { SyncScreen } from '../../screens/sync/SyncScreen';
import type { SyncParams } from '../params/sync';
import type { RouteTable } from './routeTable';

export const syncRoutes: RouteTable<SyncParams> = {
  Sync: { path: 'settings/sync', screen: SyncScreen },
  ConflictLog: { path: 'settings/conflicts', screen: ConflictLogScreen },
  Backup: { path: 'settings/backup', screen: BackupScreen },
  RestoreWorkspace: { path: 'restore', screen: RestoreWorkspaceScreen },
};
