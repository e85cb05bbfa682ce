import { useEffect } from 'react';
import { useBaseServices } from './useBaseServices';

export function useKeepScreenAwake(): void {
  const { platform } = useBaseServices();
  useEffect(() => platform.keepScreenAwake(), [platform]);
}
