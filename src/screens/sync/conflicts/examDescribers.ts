import { OPTION_LETTERS } from '../../../domain/common/optionLetters';
import type { SheetResult } from '../../../domain/grading/records';
import { formatAnswer } from '../../../i18n/formatAnswers';
import { formatDay } from '../../../i18n/formatDates';
import { describeRule } from '../../exams/builder/describeRule';
import {
  type DescribedField,
  type DescriberContext,
  describeStudent,
  listFields,
  type RecordDescribers,
} from './recordDescribers';

function listAnswerFields(result: SheetResult, context: DescriberContext): DescribedField[] {
  const generation = context.findRecord('examGeneration', result.generationId);
  const booklet =
    generation?.booklets.find(({ letter }) => letter === result.booklet) ?? generation?.booklets[0];
  return result.answers.map((answer, index) => {
    const item = generation?.items.find(({ id }) => id === booklet?.entries[index]?.itemId);
    const label = context.t('sync.conflicts.questionNumber', { number: index + 1 });
    return [label, item && formatAnswer(item, answer, context)];
  });
}

export const examDescribers: RecordDescribers = {
  exam({ name, date, bookletCount, currentGenerationId }, context) {
    const generation = context.findRecord('examGeneration', currentGenerationId);
    return {
      name,
      fields: listFields(context, {
        name,
        date: formatDay(date, context.language),
        bookletCount,
        questionCount: generation?.items.length,
        isPrinted: Boolean(generation?.exportedAt),
      }),
    };
  },

  examGeneration: ({ items, booklets, exportedAt }, context) => ({
    fields: listFields(context, {
      questionCount: items.length,
      bookletCount: booklets.length,
      isPrinted: exportedAt !== null,
    }),
  }),

  examBlueprint({ blueprint }, context) {
    const { t, findRecord } = context;
    const outcomes = blueprint.rules.flatMap(
      rule => findRecord('learningOutcome', rule.outcomeId) ?? [],
    );
    const rules = blueprint.rules.map(rule => `${rule.count} × ${describeRule(rule, outcomes, t)}`);
    return {
      fields: listFields(context, {
        type: t(`exams.builder.modes.${blueprint.mode}`),
        rules: rules.join('\n'),
        pickedCount: blueprint.pickedQuestionIds.length,
        keepOptionOrder: !blueprint.shufflesOptions,
      }),
    };
  },

  examPaper: ({ settings: { durationMinutes, instructions, columnCount } }, context) => ({
    fields: listFields(context, { durationMinutes, instructions, columnCount }),
  }),

  examWeight: ({ weight }, context) => ({ fields: listFields(context, { weight }) }),

  sheetResult: (result, context) => ({
    name: describeStudent(context, result.courseId, result.studentNumber),
    fields: [
      ...listFields(context, { booklet: result.booklet, pageCount: result.pages.length }),
      ...listAnswerFields(result, context),
    ],
  }),

  keyCorrection: ({ change, undoneAt }, context) => ({
    fields: listFields(context, {
      key:
        change.kind === 'accept'
          ? change.optionIndexes.map(index => OPTION_LETTERS[index]).join(', ')
          : context.t(`grading.regrade.kinds.${change.kind}`),
      isUndone: undoneAt !== null,
    }),
  }),

  gradingPolicy: ({ penaltyDivisor }, context) => ({
    fields: listFields(context, { penaltyDivisor }),
  }),

  examAbsence: ({ courseId, studentNumber, status }, context) => ({
    name: describeStudent(context, courseId, studentNumber),
    fields: listFields(context, { status: context.t(`sync.conflicts.attendance.${status}`) }),
  }),
};
