import { parsePublicPath } from '../src/domain/classroom/links';

/** Loads only the bundle that the current path needs. */
export async function mountAppForPath(mountInstructorApp: () => Promise<void>): Promise<void> {
  const link = parsePublicPath(location.pathname);
  if (link?.page === 'join') (await import('./mountStudentApp')).mountStudentApp(link);
  else if (link) (await import('./mountProjectorApp')).mountProjectorApp(link);
  else await mountInstructorApp();
}
