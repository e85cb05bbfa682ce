import { PlanScreen } from '../../screens/plan/PlanScreen';
import { StoredDataScreen } from '../../screens/settings/StoredDataScreen';
import type { SettingsParams } from '../params/settings';
import type { RouteTable } from './routeTable';

export const settingsRoutes: RouteTable<SettingsParams> = {
  Plan: { path: 'settings/plan', screen: PlanScreen },
  Privacy: { path: 'settings/privacy', screen: StoredDataScreen },
};
