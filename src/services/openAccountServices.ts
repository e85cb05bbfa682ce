import type { Account } from '../contract/auth';
import { systemClock } from '../domain/common/time';
import { startAttendanceReminders } from './attendance/startAttendanceReminders';
import { startSessionReconciliation } from './classroom/startSessionReconciliation';
import type { DeviceServices } from './createDeviceServices';
import { refreshPlan } from './plan/purchases';
import { type DeviceSettingsService, loadDeviceSettings } from './settings/loadDeviceSettings';
import { type AppLock, startAppLock } from './settings/startAppLock';
import { startCrashReports } from './settings/startCrashReports';
import { startExamReminders } from './settings/startExamReminders';
import { startAccountSync } from './sync/startAccountSync';
import type { SyncService } from './sync/startSyncService';
import { createWorkspace, type Workspace } from './workspace/createWorkspace';
import { openReplica, type Replica } from './workspace/openReplica';
import { openWorkspaceDatabase } from './workspace/workspaceDatabase';

/** The services that exist while one account is signed in. */
export interface AccountServices {
  workspace: Workspace;
  /** Only sync, backups and the conflict log use this, because it bypasses the plan's limits. */
  replica: Replica;
  sync: SyncService;
  settings: DeviceSettingsService;
  appLock: AppLock;
  close(): Promise<void>;
}

function startPlanRefresh({ session, platform, subscribeToForeground }: DeviceServices) {
  // The stored plan applies for as long as the server is unreachable.
  const tryRefresh = () => void refreshPlan(session, platform.billing).catch(() => undefined);
  tryRefresh();
  return subscribeToForeground(isInForeground => isInForeground && tryRefresh());
}

async function startAccountServices(
  services: DeviceServices,
  account: Account,
  replica: Replica,
): Promise<AccountServices> {
  const { platform, session, i18n, createId, subscribeToForeground } = services;
  const { deviceLock, notifier, crashReporter } = platform;
  const workspace = createWorkspace(replica, {
    createId,
    deviceId: await platform.getDeviceId(),
    getPlan: () => (session.store.getState().account ?? account).plan,
  });
  const settings = await loadDeviceSettings(replica);
  const sync = await startAccountSync(services, replica, account.address);
  const appLock = startAppLock({
    deviceLock,
    settings,
    subscribeToForeground,
    clock: replica.clock,
    getPrompt: () => ({ title: i18n.t('settings.lock.prompt'), cancel: i18n.t('common.cancel') }),
  });
  const onError = (error: unknown) => crashReporter?.reportError(error);

  const stopFunctions = [
    startSessionReconciliation({ workspace, session, platform }),
    sync.stop,
    appLock.stop,
    startPlanRefresh(services),
    startExamReminders({ workspace, notifier, settings, i18n, onError }),
    startAttendanceReminders({ workspace, notifier, i18n, onError }),
    startCrashReports(crashReporter, settings),
    replica.close,
  ];
  async function close(): Promise<void> {
    for (const stop of stopFunctions) await stop();
  }
  return { workspace, replica, sync, settings, appLock, close };
}

export async function openAccountServices(
  services: DeviceServices,
  account: Account,
): Promise<AccountServices> {
  const database = await openWorkspaceDatabase(services.platform, account.address);
  try {
    const replica = await openReplica(database, systemClock, services.createId);
    return await startAccountServices(services, account, replica);
  } catch (error) {
    await database.close();
    throw error;
  }
}
