import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { BaseServicesContext } from '../../hooks/useBaseServices';
import type { BaseServices } from '../../services/createBaseServices';
import { ColorSchemeContext } from '../../theme';
import { ColorScope } from '../ColorScope';
import { OverlayProvider } from '../OverlayProvider';
import { ToastView } from '../ToastView';

interface BaseProvidersProps {
  services: BaseServices;
  /** App-wide overlays besides the toast. */
  overlays?: ReactNode;
}

/** Everything that the kit needs above it, on student pages and in the instructor's app. */
export function BaseProviders({
  services,
  overlays,
  children,
}: PropsWithChildren<BaseProvidersProps>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useStore(services.preferencesStore, preferences => preferences.appearance);
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const allOverlays = (
    <>
      {overlays}
      <ToastView />
    </>
  );

  return (
    <BaseServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={services.queryCache}>
          <ColorSchemeContext value={colorScheme}>
            <SafeAreaProvider>
              <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
              <ColorScope className="bg-page">
                <OverlayProvider overlays={allOverlays}>{children}</OverlayProvider>
              </ColorScope>
            </SafeAreaProvider>
          </ColorSchemeContext>
        </QueryClientProvider>
      </I18nextProvider>
    </BaseServicesContext>
  );
}
