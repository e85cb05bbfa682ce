import { mountAppForPath } from './mountAppForPath';

void mountAppForPath(async () => (await import('./mountInstructorApp')).mountInstructorApp());
