import { Button } from '../../src/components/Button';
import { useWorkspaceAction } from '../../src/hooks/queries/useWorkspaceAction';
import type { Workspace } from '../../src/services/workspace/createWorkspace';
import { DevBar } from '../DevBar';

interface PretendClassBarProps {
  subtitle: string;
  sendClass(workspace: Workspace): Promise<void>;
}

export function PretendClassBar({ subtitle, sendClass }: PretendClassBarProps) {
  const action = useWorkspaceAction(sendClass);
  return (
    <DevBar title="Pretend class" subtitle={subtitle}>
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
