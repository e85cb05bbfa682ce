import type { PublicLink } from '../src/domain/classroom/links';
import { ProjectorFlow } from '../src/screens/projector/ProjectorFlow';
import { mountPublicPage } from './mountPublicPage';

export function mountProjectorApp(link: PublicLink): void {
  mountPublicPage(link, (code, openCode) => <ProjectorFlow code={code} openCode={openCode} />);
}
