import type { Admission } from '../../contract/classroom';
import { liveEndpoints } from '../../contract/live';
import { useBaseServices } from '../useBaseServices';
import { useNoticeQuery } from './useNoticeQuery';

export function useActivityProjection({ sessionId, token }: Admission) {
  const { backend } = useBaseServices();
  return useNoticeQuery({
    key: ['projector', sessionId],
    load: () => backend.callEndpoint(liveEndpoints.getProjectorView, {}, token),
  });
}
