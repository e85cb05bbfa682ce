import { createRange } from '../../src/domain/common/collections';
import type { RandomSource } from '../../src/domain/common/random';
import { DAY_MS } from '../../src/domain/common/time';
import type { OutcomeWeight } from '../../src/domain/outcomes/records';
import { PRINT_SETTINGS_ID } from '../../src/domain/settings/records';
import { createCourse, listCourses } from '../../src/services/courses/courses';
import {
  listLearningOutcomes,
  saveLearningOutcome,
  saveProgramOutcome,
} from '../../src/services/outcomes/outcomes';
import { loadRoster } from '../../src/services/roster/roster';
import type { Workspace } from '../../src/services/workspace/createWorkspace';
import { getDemoSize } from './demoSize';

const ELAPSED_TERM_MS = 66 * DAY_MS;

const GIVEN_NAMES =
  'Mira Jonas Nell Abel Sana Mats Ida Emre Zeynep Tomás Leila Oskar Yuki Defne Kwame Priya Çağla Luca Hana Rafael Işıl Noor Felix'.split(
    ' ',
  );
const SURNAMES =
  'Tolland Okafor Varrow Quist Irwell Lindtal Brenn Yıldız Şahin Ferreira Haddad Novak Mori Öztürk Mensah Raman Doğan Bellini Kovač'.split(
    ' ',
  );

const PROGRAM_OUTCOMES = [
  'Apply mathematics and science to engineering problems',
  'Identify, formulate and solve complex problems',
  'Interpret quantitative results and communicate them clearly',
];
/** `weights` are in the order of PROGRAM_OUTCOMES. */
const LEARNING_OUTCOMES: { text: string; weights: (OutcomeWeight | undefined)[] }[] = [
  { text: 'Evaluate limits and test functions for continuity', weights: [3, 1] },
  { text: 'Differentiate elementary functions', weights: [3, 2] },
  { text: 'Solve optimisation and rate problems', weights: [2, 3, 1] },
  { text: 'Compute and interpret integrals', weights: [2, undefined, 3] },
];

export function createRosterEntry(index: number) {
  return {
    number: String(20240101 + index),
    name: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`,
  };
}

async function seedOutcomes(workspace: Workspace, courseId: string): Promise<void> {
  const programOutcomeIds = await Promise.all(
    PROGRAM_OUTCOMES.map((text, index) =>
      saveProgramOutcome(workspace, { code: `PO${index + 1}`, text }),
    ),
  );
  for (const [index, { text, weights }] of LEARNING_OUTCOMES.entries()) {
    const programOutcomeWeights = Object.fromEntries(
      weights.map((weight, column) => [programOutcomeIds[column], weight]),
    );
    await saveLearningOutcome(workspace, {
      courseId,
      code: `LO${index + 1}`,
      text,
      programOutcomeWeights,
    });
  }
}

export async function seedCourse(workspace: Workspace, random: RandomSource) {
  const termStart = workspace.clock.now() - ELAPSED_TERM_MS;
  const startDate = new Date(termStart);
  const term = `${startDate.getMonth() < 6 ? 'Spring' : 'Autumn'} ${startDate.getFullYear()}`;
  await createCourse(
    { ...workspace, clock: { now: () => termStart } },
    { code: 'MAT101', name: 'Calculus I', term, weekCount: 14 },
    createRange(getDemoSize().studentCount).map(createRosterEntry),
  );
  const [course] = await listCourses(workspace);
  await seedOutcomes(workspace, course.id);
  await workspace.runTransaction(transaction =>
    transaction.putRecord('printSettings', {
      id: PRINT_SETTINGS_ID,
      institution: 'Northmere University',
      paperSize: 'a4',
    }),
  );

  const roster = await loadRoster(workspace, course.id);
  // The first two students are the class's full scorers; the rest cluster around the middle.
  const students = roster.map((student, index) => ({
    ...student,
    ability: index < 2 ? 1 : (random() + random()) / 2,
  }));
  return { course, students, outcomes: await listLearningOutcomes(workspace, course.id) };
}
