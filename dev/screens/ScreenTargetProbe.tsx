import { useEffect } from 'react';
import { useAccountServices } from '../../src/hooks/useAccountServices';
import { listScreenTargets } from './listScreenTargets';

/** Defines the global `listScreenTargets`, with which tests walk the route table. */
export function ScreenTargetProbe() {
  const { workspace } = useAccountServices();
  useEffect(() => {
    Object.assign(globalThis, { listScreenTargets: () => listScreenTargets(workspace) });
  }, [workspace]);
  return null;
}
