import type { Admission } from '../src/contract/classroom';
import type { PublicLink } from '../src/domain/classroom/links';
import { createWebBasePlatform } from '../src/platform/web/base';
import { StudentFlow } from '../src/screens/student/StudentFlow';
import { storedVisit } from '../src/services/student/enterSession';
import { mountPublicPage } from './mountPublicPage';

/** `admission` is also stored as the last visit, which enterSession uses after a reload. */
export async function mountStudentApp(
  link: PublicLink,
  admission: Admission | null,
): Promise<void> {
  if (link.code && admission) {
    const visit = { code: link.code, admission, enteredAt: Date.now() };
    await storedVisit.save(createWebBasePlatform().preferences, visit);
  }
  mountPublicPage(link, (code, openCode) => (
    <StudentFlow code={code} initialAdmission={admission} navigation={{ openCode }} />
  ));
}
