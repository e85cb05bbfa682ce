import { useMemo } from 'react';
import { applyManualMarks } from '../../../domain/attendance/markedSession';
import { listSessionEntries, type SessionEntry } from '../../../domain/attendance/sessionEntries';
import type { SessionDetail } from '../../../services/attendance/loadAttendance';

export function useSessionEntries({ session, manualMarks, roster }: SessionDetail): SessionEntry[] {
  return useMemo(
    () => listSessionEntries(applyManualMarks([session], manualMarks)[0], roster),
    [session, manualMarks, roster],
  );
}
