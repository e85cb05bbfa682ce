import type { Workspace } from '../../services/workspace/createWorkspace';
import { useAccountServices } from '../useAccountServices';
import { type ActionOptions, useAction } from './useAction';

/** `useAction` for a write to the workspace. Queries that read the changed kinds reload. */
export function useWorkspaceAction<Output, Input = void>(
  runAction: (workspace: Workspace, input: Input) => Promise<Output>,
  options?: ActionOptions,
) {
  const { workspace } = useAccountServices();
  return useAction((input: Input) => runAction(workspace, input), options);
}
