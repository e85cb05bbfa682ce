import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, useMemo } from 'react';
import { useBaseServices } from '../hooks/useBaseServices';
import { useLocale } from '../hooks/useLocale';
import { usePalette } from '../theme';
import { getStackFromPath } from './getStackFromPath';
import { InstructorTabs } from './InstructorTabs';
import { navigationRef } from './navigationRef';
import type { RootParams, RouteName } from './params';
import { renderScreenLayout } from './renderScreenLayout';
import { signedInRoutes, signedOutRoutes } from './routes';
import { TABS } from './tabs';

const Stack = createNativeStackNavigator<RootParams>();

function listRoutes(isSignedIn: boolean) {
  const routes = isSignedIn ? signedInRoutes : signedOutRoutes;
  return Object.entries(routes) as [RouteName, { path: string; screen: ComponentType }][];
}

function createLinking(serverUrl: string, isSignedIn: boolean): LinkingOptions<RootParams> {
  const paths = Object.fromEntries(listRoutes(isSignedIn).map(([name, { path }]) => [name, path]));
  const tabPaths = Object.fromEntries(TABS.map(({ name, path }) => [name, path]));
  return {
    prefixes: [serverUrl, 'marksheaf://'],
    getStateFromPath: getStackFromPath,
    // `initialRouteName` puts a screen under one that is opened by URL, so that Back works.
    config: isSignedIn
      ? { initialRouteName: 'Tabs', screens: { Tabs: { screens: tabPaths }, ...paths } }
      : { initialRouteName: 'Welcome', screens: paths },
  };
}

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useLocale();
  const palette = usePalette();
  const { serverUrl } = useBaseServices().platform;
  const linking = useMemo(() => createLinking(serverUrl, isSignedIn), [serverUrl, isSignedIn]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }),
    [palette],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{
        formatter: options => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        {isSignedIn && <Stack.Screen name="Tabs" component={InstructorTabs} />}
        {listRoutes(isSignedIn).map(([name, { screen }]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
