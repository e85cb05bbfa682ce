import { createRange } from '../../src/domain/common/collections';
import { addQuestions } from '../../src/services/bank/questions';
import type { DemoStep } from './demoContext';
import { getDemoSize } from './demoSize';
import { toQuestionDraft } from './questions/demoQuestion';

/** Two stems in three have a formula, and no formula repeats. */
function createStem(index: number): string {
  return index % 3 === 0
    ? `Which of the following statements about sequence number ${index} is true?`
    : `A particle has position $s(t) = \\frac{t^2}{${index + 2}}$. How does its speed change after ${index} seconds?`;
}

export const seedGeneratedQuestions: DemoStep = async ({ workspace, course, outcomes }) => {
  const missingCount = getDemoSize().minQuestionCount - (await workspace.countRecords('question'));
  if (missingCount <= 0) return;
  const options = ['It increases', 'It decreases', 'It is constant', 'It oscillates'];
  const drafts = createRange(missingCount).map(index =>
    toQuestionDraft(
      { week: (index % course.weekCount) + 1, stem: createStem(index), options, key: 'A' },
      { topic: `Problem set ${index % 20}`, outcomeIds: [outcomes[index % outcomes.length].id] },
    ),
  );
  await addQuestions(workspace, { courseId: course.id, drafts });
};
