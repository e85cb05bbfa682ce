import { ActivityScreen, NewActivityScreen } from '../../screens/live/ActivityScreen';
import type { LiveParams } from '../params/live';
import type { RouteTable } from './routeTable';

export const liveRoutes: RouteTable<LiveParams> = {
  NewActivity: {
    path: 'courses/:courseId/activities/:kind/:activityId',
    screen: NewActivityScreen,
  },
  Activity: { path: 'activities/:activityId', screen: ActivityScreen },
};
