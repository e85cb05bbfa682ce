import { useQuery } from '@tanstack/react-query';
import { classroomEndpoints } from '../../contract/classroom';
import { HOUR_MS } from '../../domain/common/time';
import type { RosterEntry } from '../../domain/course/roster';
import { enterSession, storedIdentity, storedVisit } from '../../services/student/enterSession';
import { useBaseServices } from '../useBaseServices';

const RECENT_VISIT_MS = 3 * HOUR_MS;
/** For data that is loaded once while its screen is open. */
export const LOAD_ONCE = { staleTime: Infinity, gcTime: 0 };

export function useStudentAdmission(code: string) {
  const services = useBaseServices();
  return useQuery({
    ...LOAD_ONCE,
    queryKey: ['student', 'admission', code],
    queryFn: () => enterSession(services, code, Date.now()),
  });
}

export function useProjectorAdmission(code: string) {
  const { backend, platform } = useBaseServices();
  return useQuery({
    ...LOAD_ONCE,
    queryKey: ['projector', 'admission', code],
    queryFn: async () =>
      backend.callEndpoint(classroomEndpoints.admitProjector, {
        code,
        deviceId: await platform.getDeviceId(),
      }),
  });
}

/** The activity that this device entered last, while the student may still want to return to it. */
export function useRecentActivityVisit() {
  const { preferences } = useBaseServices().platform;
  return useQuery({
    ...LOAD_ONCE,
    queryKey: ['student', 'recentVisit'],
    async queryFn() {
      const visit = await storedVisit.load(preferences);
      if (visit?.admission.kind !== 'live') return null;
      return Date.now() - visit.enteredAt < RECENT_VISIT_MS ? visit : null;
    },
  }).data;
}

export function useRememberedIdentity() {
  const { preferences } = useBaseServices().platform;
  return {
    identityQuery: useQuery({
      ...LOAD_ONCE,
      queryKey: ['student', 'identity'],
      queryFn: async () => (await storedIdentity.load(preferences)) ?? { number: '', name: '' },
    }),
    rememberIdentity: (identity: RosterEntry) => storedIdentity.save(preferences, identity),
  };
}
