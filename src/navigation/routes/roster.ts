import { GradebookScreen } from '../../screens/roster/GradebookScreen';
import { ImportRosterScreen } from '../../screens/roster/ImportRosterScreen';
import { RosterScreen } from '../../screens/roster/RosterScreen';
import type { RosterParams } from '../params/roster';
import type { RouteTable } from './routeTable';

export const rosterRoutes: RouteTable<RosterParams> = {
  Roster: { path: 'courses/:courseId/roster', screen: RosterScreen },
  ImportRoster: { path: 'courses/:courseId/roster/import', screen: ImportRosterScreen },
  Gradebook: { path: 'exams/:examId/gradebook', screen: GradebookScreen },
};
