import * as z from 'zod';
import { type Admission, classroomEndpoints } from '../../contract/classroom';
import { rosterEntrySchema } from '../../domain/course/roster';
import type { BasePlatform } from '../../platform/types/base';
import type { Backend } from '../backend/createBackend';
import { defineStoredValue } from './storedValue';

export const storedIdentity = defineStoredValue('studentIdentity', rosterEntrySchema);

export const storedVisit = defineStoredValue(
  'studentVisit',
  z.object({
    code: z.string(),
    admission: classroomEndpoints.admitStudent.output,
    enteredAt: z.number(),
  }),
);

interface StudentServices {
  backend: Backend;
  platform: Pick<BasePlatform, 'preferences' | 'getDeviceId'>;
}

/**
 * Exchanges `code` for a join token. When that fails for the code of the last visit, its token is
 * used, so that a reload after the session has ended still shows the student's result.
 */
export async function enterSession(
  { backend, platform }: StudentServices,
  code: string,
  now: number,
): Promise<Admission> {
  const deviceId = await platform.getDeviceId();
  try {
    const admission = await backend.callEndpoint(classroomEndpoints.admitStudent, {
      code,
      deviceId,
    });
    await storedVisit.save(platform.preferences, { code, admission, enteredAt: now });
    return admission;
  } catch (error) {
    const visit = await storedVisit.load(platform.preferences);
    if (visit?.code !== code) throw error;
    return visit.admission;
  }
}
