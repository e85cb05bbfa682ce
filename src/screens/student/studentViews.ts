import type { ComponentType } from 'react';
import type { Admission, SessionKind } from '../../contract/classroom';
import { ActivityFlow } from './activity/ActivityFlow';
import { AttendanceFlow } from './AttendanceFlow';

/** What a student sees once a code has resolved, for each kind of session. */
export const STUDENT_VIEWS: Record<SessionKind, ComponentType<{ admission: Admission }>> = {
  live: ActivityFlow,
  attendance: AttendanceFlow,
};
