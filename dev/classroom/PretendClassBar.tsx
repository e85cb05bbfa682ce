import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Button } from '../../src/components/Button';
import type { LiveActivity } from '../../src/domain/live/records';
import { useWorkspaceAction } from '../../src/hooks/queries/useWorkspaceAction';
import { useAccountServices } from '../../src/hooks/useAccountServices';
import { useAppServices } from '../../src/hooks/useAppServices';
import { DevBar } from '../DevBar';
import { sendPretendClass } from './sendPretendClass';

/** Not a useWorkspaceQuery, which works only inside a screen. */
function useRunningActivity(): LiveActivity | undefined {
  const { workspace } = useAccountServices();
  const { data: activities = [], refetch } = useQuery({
    queryKey: ['dev', 'activities'],
    queryFn: () => workspace.listRecords('liveActivity'),
  });
  useEffect(
    () => workspace.subscribeToChanges(change => change.affectsKind('liveActivity') && refetch()),
    [workspace, refetch],
  );
  return activities
    .filter(activity => activity.state === 'running')
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

export function PretendClassBar() {
  const services = useAppServices();
  const runningActivity = useRunningActivity();
  const sendClass = useWorkspaceAction((workspace, activity: LiveActivity) =>
    sendPretendClass(services, workspace, activity),
  );
  if (!runningActivity) return null;
  return (
    <DevBar title="Pretend class" subtitle="Answers the running activity">
      <Button
        variant="gold"
        size="compact"
        label="Send them in"
        isLoading={sendClass.isPending}
        onPress={() => sendClass.mutate(runningActivity)}
      />
    </DevBar>
  );
}
