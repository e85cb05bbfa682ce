import { type PropsWithChildren, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { BaseProviders } from './src/components/BaseProviders';
import { AccountServicesContext } from './src/hooks/useAccountServices';
import { AppServicesContext } from './src/hooks/useAppServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppPlatform } from './src/platform/types';
import { AppOverlays } from './src/screens/launch/AppOverlays';
import { FailureScreen } from './src/screens/launch/FailureScreen';
import { LaunchScreen } from './src/screens/launch/LaunchScreen';
import { OtherTabScreen } from './src/screens/launch/OtherTabScreen';
import { createAppServices } from './src/services/createAppServices';

const overlays = <AppOverlays />;

/** The whole app on `platform`. `children` are drawn above the screens, with every service in reach. */
export function App({ platform, children }: PropsWithChildren<{ platform: AppPlatform }>) {
  const [services] = useState(() => createAppServices(platform));
  const { launcher } = services;
  const launch = useStore(launcher.store);
  const accountServices = launch.status === 'open' ? launch.accountServices : null;
  useEffect(() => void launcher.openCurrentAccount(), [launcher]);

  return (
    <AppServicesContext value={services}>
      <AccountServicesContext value={accountServices}>
        <BaseProviders services={services} overlays={overlays}>
          <ErrorBoundary
            onError={error => platform.crashReporter?.reportError(error)}
            fallbackRender={({ error, resetErrorBoundary }) => (
              <FailureScreen error={error} onRetry={resetErrorBoundary} />
            )}
          >
            {launch.status === 'opening' && <LaunchScreen />}
            {launch.status === 'openInOtherTab' && <OtherTabScreen />}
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
