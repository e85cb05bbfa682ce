import { parsePublicPath } from '../src/domain/classroom/links';
import { tradeQrToken } from './tradeQrToken';

/** Loads only the bundle that the current path needs. */
export async function mountAppForPath(mountInstructorApp: () => Promise<void>): Promise<void> {
  const link = parsePublicPath(location.pathname);
  if (!link) return mountInstructorApp();
  if (link.page === 'show') return (await import('./mountProjectorApp')).mountProjectorApp(link);
  const admission = await tradeQrToken(link.code);
  return (await import('./mountStudentApp')).mountStudentApp(link, admission);
}
