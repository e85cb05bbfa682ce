import { hasPositionalOption } from '../../../src/domain/bank/optionOrder';
import type { QuestionDraft } from '../../../src/domain/bank/questionRules';
import type { Difficulty } from '../../../src/domain/bank/records';
import {
  FALSE_OPTION_INDEX,
  OPTION_LETTERS,
  TRUE_OPTION_INDEX,
} from '../../../src/domain/common/optionLetters';
import { toPoints } from '../../../src/domain/common/points';

export type DemoQuestion = { week: number; stem: string; difficulty?: Difficulty } & (
  | { options: string[]; key: (typeof OPTION_LETTERS)[number] }
  | { isTrue: boolean }
  | { acceptedAnswers: string[] }
);

export function toQuestionDraft(
  question: DemoQuestion,
  tags: Pick<QuestionDraft, 'topic' | 'outcomeIds'>,
): QuestionDraft {
  const draft = {
    ...tags,
    week: question.week,
    stem: question.stem,
    options: [],
    correctOptionIndex: null,
    acceptedAnswers: [],
    keepOptionOrder: false,
    points: toPoints(5),
    estimatedDifficulty: question.difficulty ?? null,
  };
  if ('acceptedAnswers' in question) {
    return { ...draft, type: 'short', acceptedAnswers: question.acceptedAnswers };
  }
  if ('isTrue' in question) {
    const correctOptionIndex = question.isTrue ? TRUE_OPTION_INDEX : FALSE_OPTION_INDEX;
    return { ...draft, type: 'tf', correctOptionIndex };
  }
  return {
    ...draft,
    type: 'mc',
    options: question.options,
    correctOptionIndex: OPTION_LETTERS.indexOf(question.key),
    keepOptionOrder: hasPositionalOption(question.options),
  };
}
