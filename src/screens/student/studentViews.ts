import type { ComponentType } from 'react';
import type { Admission, SessionKind } from '../../contract/classroom';
import { ActivityFlow } from './activity/ActivityFlow';

/** What a student sees once a code has resolved, for each kind of session. */
export const STUDENT_VIEWS: Partial<Record<SessionKind, ComponentType<{ admission: Admission }>>> =
  {
    live: ActivityFlow,
  };
