import { ImportScansScreen } from '../../screens/scanning/ImportScansScreen';
import { ScannerScreen } from '../../screens/scanning/ScannerScreen';
import type { ScanningParams } from '../params/scanning';
import type { RouteTable } from './routeTable';

export const scanningRoutes: RouteTable<ScanningParams> = {
  Scanner: { path: 'exams/:examId/scan', screen: ScannerScreen },
  ImportScans: { path: 'exams/:examId/import', screen: ImportScansScreen },
};
