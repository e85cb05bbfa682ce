import { parsePublicPath } from '../src/domain/classroom/links';
import { exchangeQrToken } from './exchangeQrToken';

/** Loads only the bundle that the current path needs. */
export async function mountAppForPath(mountInstructorApp: () => Promise<void>): Promise<void> {
  const link = parsePublicPath(location.pathname);
  if (!link) return mountInstructorApp();
  if (link.page === 'show') return (await import('./mountProjectorApp')).mountProjectorApp(link);
  const admission = await exchangeQrToken(link.code);
  return (await import('./mountStudentApp')).mountStudentApp(link, admission);
}
