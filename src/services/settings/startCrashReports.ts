import type { CrashReporter } from '../../platform/types/privacy';
import type { DeviceSettingsService } from './loadDeviceSettings';

/** Follows the account's consent. The returned function turns reports off, as students need. */
export function startCrashReports(
  crashReporter: CrashReporter | undefined,
  { store }: DeviceSettingsService,
): () => Promise<void> {
  const applyConsent = () =>
    void crashReporter?.setCollectionEnabled(store.getState().sendsCrashReports);
  const unsubscribe = store.subscribe(applyConsent);
  applyConsent();
  return async () => {
    unsubscribe();
    await crashReporter?.setCollectionEnabled(false);
  };
}
