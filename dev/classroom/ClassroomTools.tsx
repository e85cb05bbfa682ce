import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { RecordKind } from '../../src/domain/workspace/recordKinds';
import { useAccountServices } from '../../src/hooks/useAccountServices';
import { useAppServices } from '../../src/hooks/useAppServices';
import { SimulatedClassBar } from './SimulatedClassBar';
import { simulateAttendance } from './simulateAttendance';
import { simulateParticipation } from './simulateParticipation';

/** Not a useWorkspaceQuery, which works only inside a screen. */
function useNewestRecords<Kind extends RecordKind>(kind: Kind) {
  const { workspace } = useAccountServices();
  const { data: records = [], refetch } = useQuery({
    queryKey: ['dev', kind],
    queryFn: () => workspace.listRecords(kind),
  });
  useEffect(
    () => workspace.subscribeToChanges(change => change.affectsKind(kind) && refetch()),
    [workspace, kind, refetch],
  );
  return [...records].sort((first, second) => second.updatedAt - first.updatedAt);
}

/** Offers a simulated class for the newest running activity or open attendance session. */
export function ClassroomTools() {
  const services = useAppServices();
  const activity = useNewestRecords('liveActivity').find(({ state }) => state === 'running');
  const session = useNewestRecords('attendanceSession').find(({ endedAt }) => endedAt === null);
  if (session && session.updatedAt > (activity?.updatedAt ?? 0)) {
    return (
      <SimulatedClassBar
        subtitle="Scans the attendance code"
        runSimulation={workspace => simulateAttendance(services, workspace, session)}
      />
    );
  }
  if (!activity) return null;
  return (
    <SimulatedClassBar
      subtitle="Answers the running activity"
      runSimulation={workspace => simulateParticipation(services, workspace, activity)}
    />
  );
}
