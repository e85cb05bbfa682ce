import type { SettingsParams } from '../params/settings';
import type { RouteTable } from './routeTable';

export const settingsRoutes: RouteTable<SettingsParams> = {};
