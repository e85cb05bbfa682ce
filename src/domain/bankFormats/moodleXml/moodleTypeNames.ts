import type { QuestionType } from '../../bank/records';

export const MOODLE_TYPE_NAMES: Record<QuestionType, string> = {
  mc: 'multichoice',
  tf: 'truefalse',
  short: 'shortanswer',
};
