import { describe, expect, test } from 'vitest';
import { getKeyAfterRemoval, hasPositionalOption } from '../../../src/domain/bank/optionOrder';
import {
  EMPTY_FILTER,
  filterQuestions,
  type QuestionFilter,
} from '../../../src/domain/bank/questionBank';
import {
  createQuestionFormSchema,
  type QuestionFormValues,
  toQuestionFormValues,
} from '../../../src/domain/bank/questionForm';
import { buildQuestion } from '../../support/buildRecords';

describe('the question form', () => {
  const schema = createQuestionFormSchema(14);
  const toOptions = (...texts: string[]) => texts.map(text => ({ text }));

  test.each<[Partial<QuestionFormValues>, string, string]>([
    [{ optionKey: 4 }, 'optionKey', 'keyNotAnOption'],
    [{ optionKey: null }, 'optionKey', 'noKey'],
    [{ stem: ' ' }, 'stem', 'emptyStem'],
    [{ options: toOptions('a', ' ') }, 'options.1.text', 'emptyOption'],
    [{ options: toOptions('a b', 'a  b ') }, 'options.1.text', 'duplicateOption'],
    [{ type: 'tf' }, 'trueFalseKey', 'noKey'],
    [{ type: 'short', acceptedAnswers: '\n' }, 'acceptedAnswers', 'noAcceptedAnswer'],
    [{ week: '0' }, 'week', 'weekRange'],
    [{ week: '15' }, 'week', 'weekRange'],
    [{ points: '0' }, 'points', 'pointsRange'],
  ])('refuses %j at %s', (changes, path, cause) => {
    const { error } = schema.safeParse({
      ...toQuestionFormValues(buildQuestion('q1')),
      ...changes,
    });
    expect(error?.issues.map(issue => [issue.path.join('.'), issue.message])).toEqual([
      [path, `bank.issues.${cause}`],
    ]);
  });

  test('returns an unedited question unchanged', () => {
    const question = buildQuestion('q1', {
      stem: 'See ![Graph](picture:f1 80x40)',
      options: ['Co', 'CO'],
      points: 250,
    });
    expect(question).toMatchObject(schema.parse(toQuestionFormValues(question)));
  });
});

describe('option order', () => {
  test.each([
    'All of the above',
    'None of these',
    '**Both** (a) and (c)',
    'A, B and C',
    'A and B are correct',
    'None of the answers above',
    'Neither',
    'Hepsi',
    'HİÇBİRİ',
    'Yukarıdakilerin tümü',
    'A ve C',
    'Hem A hem de B',
    'Only B',
    'A and B, but not C',
    'Both A and B are needed for the limit to exist',
    'All choices are correct',
    'None of the mentioned',
    'Same as above',
    'Tüm şıklar doğrudur',
  ])('matters for "%s"', option => expect(hasPositionalOption([option])).toBe(true));

  test.each([
    'All real numbers',
    'Above the x-axis',
    'Vitamin A',
    'I and II',
    'A function and a set',
    'Only a constant',
    'Both a line and a plane',
  ])('does not matter for "%s"', option => expect(hasPositionalOption([option])).toBe(false));

  test.each([
    [0, 1],
    [2, null],
    [3, 2],
  ])('removing option %i moves key 2 to %s', (removedIndex, expected) => {
    expect(getKeyAfterRemoval(2, removedIndex)).toBe(expected);
  });
});

describe('filterQuestions', () => {
  const questions = [
    buildQuestion('light', { stem: 'Işık hızı nedir?', topic: 'Optik', week: 2 }),
    buildQuestion('limit', {
      options: ['Zero', 'Infinity'],
      outcomeIds: ['lo1'],
      estimatedDifficulty: 'hard',
    }),
  ];

  test.each<[Partial<QuestionFilter>, string[]]>([
    [{ searchText: 'HIZI isik' }, ['light']],
    [{ searchText: 'infinity' }, ['limit']],
    [{ topic: 'Optik' }, ['light']],
    [{ outcomeId: 'lo1' }, ['limit']],
    [{ difficulty: 'untested' }, ['light']],
    [{ topic: 'Optik', week: 1 }, []],
  ])('applies %j', (filter, expectedIds) => {
    const matches = filterQuestions(
      { questions, statistics: new Map() },
      { ...EMPTY_FILTER, ...filter },
    );
    expect(matches.map(({ id }) => id)).toEqual(expectedIds);
  });
});
