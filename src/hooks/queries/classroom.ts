import { classroomEndpoints } from '../../contract/classroom';
import type { ClassroomServices } from '../../services/classroom/classroomServices';
import { useAccountServices } from '../useAccountServices';
import { useAppServices } from '../useAppServices';
import { useAction } from './useAction';
import { useNoticeQuery } from './useNoticeQuery';

export function useClassroomServices(): ClassroomServices {
  return { workspace: useAccountServices().workspace, session: useAppServices().session };
}

export function useProjectorLinks(sessionId: string) {
  const { session } = useAppServices();
  const statusQuery = useNoticeQuery({
    key: ['classroom', sessionId, 'projectors'],
    load: () => session.callEndpoint(classroomEndpoints.getProjectorStatus, { sessionId }),
  });
  const createLink = useAction(async () => {
    await session.callEndpoint(classroomEndpoints.createProjectorLink, { sessionId });
    await statusQuery.refetch();
  });
  const revokeLinks = useAction(() =>
    session.callEndpoint(classroomEndpoints.revokeProjectorLinks, { sessionId }),
  );
  return { statusQuery, createLink, revokeLinks };
}
