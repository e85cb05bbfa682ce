import { type PropsWithChildren, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { BaseProviders } from './src/components/BaseProviders';
import { ExportOverlay } from './src/components/ExportOverlay';
import { AccountServicesContext } from './src/hooks/useAccountServices';
import { AppServicesContext } from './src/hooks/useAppServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppPlatform } from './src/platform/types';
import { SessionExpiredPrompt } from './src/screens/auth/SessionExpiredPrompt';
import { FailureScreen } from './src/screens/launch/FailureScreen';
import { LaunchScreen } from './src/screens/launch/LaunchScreen';
import { UpgradePrompt } from './src/screens/plan/UpgradePrompt';
import { createAppServices } from './src/services/createAppServices';
import { createLauncher } from './src/services/createLauncher';

const overlays = (
  <>
    <ExportOverlay />
    <UpgradePrompt />
    <SessionExpiredPrompt />
  </>
);

/** The whole app on `platform`. `children` are drawn above the screens, with every service in reach. */
export function App({ platform, children }: PropsWithChildren<{ platform: AppPlatform }>) {
  const [services] = useState(() => createAppServices(platform));
  const [launcher] = useState(() => createLauncher(services));
  const launch = useStore(launcher.store);
  useEffect(() => void launcher.openCurrentAccount(), [launcher]);

  return (
    <AppServicesContext value={services}>
      <AccountServicesContext value={launch.status === 'open' ? launch.accountServices : null}>
        <BaseProviders services={services} overlays={overlays}>
          <ErrorBoundary
            fallbackRender={({ error, resetErrorBoundary }) => (
              <FailureScreen error={error} onRetry={resetErrorBoundary} />
            )}
          >
            {launch.status === 'opening' && <LaunchScreen />}
            {launch.status === 'failed' && (
              <FailureScreen error={launch.error} onRetry={launcher.openCurrentAccount} />
            )}
            {launch.status === 'signedOut' && <RootNavigator isSignedIn={false} />}
            {launch.status === 'open' && <RootNavigator isSignedIn />}
          </ErrorBoundary>
          {children}
        </BaseProviders>
      </AccountServicesContext>
    </AppServicesContext>
  );
}
