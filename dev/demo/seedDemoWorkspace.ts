import { createSeededRandom } from '../../src/domain/common/random';
import type { AppServices } from '../../src/services/createAppServices';
import type { Workspace } from '../../src/services/workspace/createWorkspace';
import { seedAccreditation } from './seedAccreditation';
import { seedActivities } from './seedActivities';
import { seedAttendance } from './seedAttendance';
import { seedCourse } from './seedCourse';
import { seedExams } from './seedExams';
import { seedGeneratedQuestions } from './seedGeneratedQuestions';
import { seedQuestions } from './seedQuestions';
import { seedResults } from './seedResults';

const DEMO_SEED = 101;
const STEPS = [
  seedQuestions,
  seedExams,
  seedResults,
  seedActivities,
  seedAttendance,
  seedAccreditation,
  seedGeneratedQuestions,
];

export async function seedDemoWorkspace(
  services: AppServices,
  workspace: Workspace,
): Promise<void> {
  const term = await seedCourse(workspace, createSeededRandom(DEMO_SEED));
  for (const [index, runStep] of STEPS.entries()) {
    await runStep({
      ...term,
      services,
      workspace,
      random: createSeededRandom(DEMO_SEED + index + 1),
    });
  }
}
