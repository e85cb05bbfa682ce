import { useRef } from 'react';
import { attendanceEndpoints } from '../../contract/attendance';
import type { Course } from '../../domain/course/records';
import {
  createManualSession,
  deleteSession,
  setMinimumPercent,
  setSessionWeek,
} from '../../services/attendance/editAttendance';
import { loadCourseAttendance, loadSessionDetail } from '../../services/attendance/loadAttendance';
import { ATTENDANCE_RATE_KINDS } from '../../services/attendance/loadAttendanceRates';
import { type ManualMarkInput, setManualMarks } from '../../services/attendance/manualMarks';
import { endSession, refreshSession, startSession } from '../../services/attendance/runSession';
import { useAppServices } from '../useAppServices';
import { useFeedback } from '../useFeedback';
import { useLocale } from '../useLocale';
import { addClockOffset } from '../useRotatingCode';
import { useClassroomServices } from './classroom';
import { useAction } from './useAction';
import { useNoticeQuery } from './useNoticeQuery';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

const ATTENDANCE_KINDS = ['course', ...ATTENDANCE_RATE_KINDS] as const;

export function useCourseAttendance(courseId: string) {
  return useWorkspaceQuery({
    key: ['attendance', courseId],
    kinds: ATTENDANCE_KINDS,
    load: workspace => loadCourseAttendance(workspace, courseId),
  });
}

export function useSessionDetail(sessionId: string) {
  return useWorkspaceQuery({
    key: ['attendanceSession', sessionId],
    kinds: [...ATTENDANCE_KINDS, 'numberCorrection'],
    load: workspace => loadSessionDetail(workspace, sessionId),
  });
}

export function useSessionMonitor(sessionId: string) {
  const services = useClassroomServices();
  return useNoticeQuery({
    key: ['attendance', sessionId, 'monitor'],
    load: async () => addClockOffset(await refreshSession(services, sessionId)),
  });
}

/** Takes the week. `onCreated` runs even when the new session has unmounted the caller. */
export function useStartSession(
  { id: courseId, code }: Course,
  onCreated: (sessionId: string) => void,
) {
  const { t } = useLocale();
  const { showError } = useFeedback();
  const { notifier } = useAppServices().platform;
  const services = useClassroomServices();
  const pendingSessionId = useRef<string>(null);
  return useAction(
    async (week: number) => {
      const sessionId = pendingSessionId.current ?? services.workspace.createId();
      pendingSessionId.current = sessionId;
      const permission = notifier.requestPermission().catch(showError);
      // A phone needs the answer before it schedules the reminder. A browser's prompt can be ignored.
      if (notifier.deliversWhileClosed) await permission;
      const title = t('attendance.publicTitle', { code });
      await startSession(services, { sessionId, courseId, week, title });
      pendingSessionId.current = null;
      onCreated(sessionId);
    },
    { showsErrorInline: true },
  );
}

export function useCreateManualSession(courseId: string, onCreated: (sessionId: string) => void) {
  return useWorkspaceAction(async (workspace, week: number) =>
    onCreated(await createManualSession(workspace, { courseId, week })),
  );
}

export function useEndSession(sessionId: string) {
  const services = useClassroomServices();
  return useAction(() => endSession(services, sessionId));
}

export function useReleaseMark(sessionId: string) {
  const { session } = useAppServices();
  return useAction((number: string) =>
    session.callEndpoint(attendanceEndpoints.releaseNumber, { sessionId, number }),
  );
}

/** Not a useAction, which would ignore a tap on the next student while one mark is being saved. */
export function useSetManualMarks() {
  const { workspace } = useClassroomServices();
  const { showError } = useFeedback();
  return (input: ManualMarkInput, onSuccess?: () => void) =>
    setManualMarks(workspace, input).then(onSuccess, showError);
}

export const useSetSessionWeek = () => useWorkspaceAction(setSessionWeek);
export const useDeleteSession = () => useWorkspaceAction(deleteSession);
export const useSetMinimumPercent = () => useWorkspaceAction(setMinimumPercent);
