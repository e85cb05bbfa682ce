import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLocale } from '../hooks/useLocale';
import type { TabParams } from './params';
import { renderScreenLayout } from './renderScreenLayout';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator<TabParams>();

export function InstructorTabs() {
  const { t } = useLocale();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      {TABS.map(({ name, screen }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{ title: t(`common.tabs.${name}`) }}
        />
      ))}
    </Tab.Navigator>
  );
}
