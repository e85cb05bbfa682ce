import type { ComponentType } from 'react';
import type { Admission, SessionKind } from '../../contract/classroom';
import { ActivityProjection } from './ActivityProjection';
import { AttendanceProjection } from './AttendanceProjection';

/** What the classroom computer shows, for each kind of session. */
export const PROJECTOR_VIEWS: Record<SessionKind, ComponentType<{ admission: Admission }>> = {
  live: ActivityProjection,
  attendance: AttendanceProjection,
};
