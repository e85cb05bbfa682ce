import { Button } from '../../src/components/Button';
import { useWorkspaceAction } from '../../src/hooks/queries/useWorkspaceAction';
import type { Workspace } from '../../src/services/workspace/createWorkspace';
import { DevBar } from '../DevBar';

interface SimulatedClassBarProps {
  subtitle: string;
  runSimulation(workspace: Workspace): Promise<void>;
}

export function SimulatedClassBar({ subtitle, runSimulation }: SimulatedClassBarProps) {
  const action = useWorkspaceAction(runSimulation);
  return (
    <DevBar title="Simulated class" subtitle={subtitle}>
      <Button
        variant="gold"
        size="compact"
        label="Send them in"
        isLoading={action.isPending}
        onPress={() => action.mutate()}
      />
    </DevBar>
  );
}
