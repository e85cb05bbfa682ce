import { mountAppForPath } from '../../web/mountAppForPath';

void mountAppForPath(async () => (await import('./mountDevApp')).mountDevApp());
