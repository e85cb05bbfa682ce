import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccreditationParams } from './accreditation';
import type { AnalysisParams } from './analysis';
import type { AttendanceParams } from './attendance';
import type { BankParams } from './bank';
import type { CourseParams } from './courses';
import type { ExamParams } from './exams';
import type { GradingParams } from './grading';
import type { LiveParams } from './live';
import type { RosterParams } from './roster';
import type { ScanningParams } from './scanning';
import type { SettingsParams } from './settings';
import type { StudentParams } from './student';
import type { SyncParams } from './sync';

export type TabParams = {
  Courses: undefined;
  Bank: undefined;
  Live: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type SignedOutParams = {
  Welcome: undefined;
  SignIn: undefined;
};

export type SessionParams = {
  SignInAgain: undefined;
};

/** Every parameter is a string, because it is part of the route's URL. */
export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & SignedOutParams &
  SessionParams &
  AccreditationParams &
  AnalysisParams &
  AttendanceParams &
  BankParams &
  CourseParams &
  ExamParams &
  GradingParams &
  LiveParams &
  RosterParams &
  ScanningParams &
  SettingsParams &
  StudentParams &
  SyncParams;

export type RouteName = keyof RootParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootParams, Name>;
