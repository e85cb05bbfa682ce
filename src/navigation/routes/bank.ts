import type { BankParams } from '../params/bank';
import type { RouteTable } from './routeTable';

export const bankRoutes: RouteTable<BankParams> = {};
