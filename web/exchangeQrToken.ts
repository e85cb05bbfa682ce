import type { Admission, classroomEndpoints } from '../src/contract/classroom';
import type { API_PREFIX } from '../src/contract/endpoint';
import { parseJoinCode } from '../src/domain/classroom/joinCode';
import { getDeviceId } from '../src/platform/web/getDeviceId';

/** Only the contract's types are imported, which keeps zod and axios out of the entry script. */
const ADMISSION_PATH: `${typeof API_PREFIX}${typeof classroomEndpoints.admitStudent.path}` =
  '/api/classroom/admissions';
const TIMEOUT_MS = 10_000;

/**
 * Exchanges a scanned token for a join token, before it can expire while the student bundle downloads.
 * Resolves null for a typed code and on any failure: the student page then asks, and reports it.
 */
export async function exchangeQrToken(code: string | undefined): Promise<Admission | null> {
  if (!code || parseJoinCode(code)) return null;
  try {
    const response = await fetch(ADMISSION_PATH, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ code, deviceId: await getDeviceId() }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return response.ok ? await response.json() : null;
  } catch {
    return null;
  }
}
