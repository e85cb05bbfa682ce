import type { PublicLink } from '../src/domain/classroom/links';
import { StudentFlow } from '../src/screens/student/StudentFlow';
import { mountPublicPage } from './mountPublicPage';

export function mountStudentApp(link: PublicLink): void {
  mountPublicPage(link, (code, openCode) => <StudentFlow code={code} navigation={{ openCode }} />);
}
