import { SignInAgainScreen, SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import type { SessionParams, SignedOutParams } from '../params';
import { accreditationRoutes } from './accreditation';
import { analysisRoutes } from './analysis';
import { attendanceRoutes } from './attendance';
import { bankRoutes } from './bank';
import { courseRoutes } from './courses';
import { examRoutes } from './exams';
import { gradingRoutes } from './grading';
import { liveRoutes } from './live';
import { rosterRoutes } from './roster';
import type { RouteTable } from './routeTable';
import { scanningRoutes } from './scanning';
import { settingsRoutes } from './settings';
import { studentRoutes } from './student';
import { syncRoutes } from './sync';

const welcomeRoutes: RouteTable<SignedOutParams> = {
  Welcome: { path: '', screen: WelcomeScreen },
  SignIn: { path: 'sign-in', screen: SignInScreen },
};

const sessionRoutes: RouteTable<SessionParams> = {
  SignInAgain: { path: 'sign-in-again', screen: SignInAgainScreen },
};

export const signedOutRoutes = { ...welcomeRoutes, ...studentRoutes };

/** The screens that open above the tabs. */
export const signedInRoutes = {
  ...sessionRoutes,
  ...courseRoutes,
  ...rosterRoutes,
  ...bankRoutes,
  ...examRoutes,
  ...scanningRoutes,
  ...gradingRoutes,
  ...analysisRoutes,
  ...accreditationRoutes,
  ...liveRoutes,
  ...attendanceRoutes,
  ...settingsRoutes,
  ...syncRoutes,
  ...studentRoutes,
};
