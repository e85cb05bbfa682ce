import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { attendanceEndpoints } from '../../contract/attendance';
import type { Admission } from '../../contract/classroom';
import type { RosterEntry } from '../../domain/course/roster';
import { useBaseServices } from '../useBaseServices';
import { addClockOffset } from '../useRotatingCode';
import { LOAD_ONCE } from './admission';
import { useAction } from './useAction';
import { useNoticeQuery } from './useNoticeQuery';

/** Tells the server that this device is typing. Fails when it could not mark in any case. */
export function useOpenAttendanceForm({ token }: Admission) {
  const { backend } = useBaseServices();
  return useQuery({
    ...LOAD_ONCE,
    queryKey: ['student', 'attendanceForm', token],
    queryFn: () => backend.callEndpoint(attendanceEndpoints.openForm, {}, token),
  });
}

/** Every submission from one form has the same attempt id, so a retry gets the first receipt. */
export function useSubmitMark({ token }: Admission) {
  const { backend, createId } = useBaseServices();
  const [attemptId] = useState(createId);
  return useAction(
    (identity: RosterEntry) =>
      backend.callEndpoint(attendanceEndpoints.submitMark, { ...identity, attemptId }, token),
    { showsErrorInline: true },
  );
}

export function useAttendanceProjection({ sessionId, token }: Admission) {
  const { backend } = useBaseServices();
  return useNoticeQuery({
    key: ['projector', sessionId],
    load: async () =>
      addClockOffset(await backend.callEndpoint(attendanceEndpoints.getProjectorView, {}, token)),
    isFinal: view => view.endedAt !== null,
  });
}
