import { OPTION_LETTERS } from '../../../domain/common/optionLetters';
import { toPlainText } from '../../../domain/richText/toPlainText';
import { describeKey } from '../../../i18n/describeActivity';
import { formatDay } from '../../../i18n/formatDates';
import { formatPercent, formatPoints } from '../../../i18n/formatNumbers';
import {
  type DescribedField,
  type DescriberContext,
  describeStudent,
  listFields,
  type RecordDescribers,
} from './recordDescribers';

function listOutcomeCodes({ findRecord }: DescriberContext, outcomeIds: string[]): string {
  return outcomeIds.flatMap(id => findRecord('learningOutcome', id)?.code ?? []).join(', ');
}

export const courseDescribers: RecordDescribers = {
  course: ({ code, name, term, weekCount }, context) => ({
    name: `${code} ${name}`,
    fields: listFields(context, { code, name, term, weekCount }),
  }),

  student: ({ name, number, leftAt }, context) => ({
    name,
    fields: listFields(context, { name, number, isOnRoster: leftAt === null }),
  }),

  question(question, context) {
    const { t, language } = context;
    const { type, topic, week, keepOptionOrder, estimatedDifficulty } = question;
    const stem = toPlainText(question.stem);
    const options = question.options.map(
      (option, index) => `${OPTION_LETTERS[index]}) ${toPlainText(option)}`,
    );
    return {
      name: stem,
      fields: listFields(context, {
        type: t(`questions.types.${type}`),
        stem,
        options: options.join('\n'),
        key: describeKey(question, t),
        points: formatPoints(question.points, language),
        topic,
        week,
        outcomes: listOutcomeCodes(context, question.outcomeIds),
        difficulty: estimatedDifficulty && t(`questions.difficulty.${estimatedDifficulty}`),
        keepOptionOrder,
      }),
    };
  },

  programOutcome: ({ code, text }, context) => ({
    name: code,
    fields: listFields(context, { code, text }),
  }),

  learningOutcome({ code, text, programOutcomeWeights }, context) {
    const weights = Object.entries(programOutcomeWeights).flatMap(([id, weight]) => {
      const outcome = context.findRecord('programOutcome', id);
      return outcome ? `${outcome.code} (${weight})` : [];
    });
    return {
      name: code,
      fields: listFields(context, { code, text, mapping: weights.sort().join(', ') }),
    };
  },

  evidence: ({ title, outcomeIds }, context) => ({
    name: title,
    fields: listFields(context, { name: title, outcomes: listOutcomeCodes(context, outcomeIds) }),
  }),

  improvementNote: ({ id, text }, context) => ({
    name: (context.findRecord('learningOutcome', id) ?? context.findRecord('programOutcome', id))
      ?.code,
    fields: listFields(context, { text }),
  }),

  attainmentTarget: ({ studentPercent, scorePercent }, context) => ({
    fields: listFields(context, {
      studentShare: formatPercent(studentPercent / 100, context.language),
      targetScore: formatPercent(scorePercent / 100, context.language),
    }),
  }),

  attendanceManualMark: ({ courseId, studentNumber, status, markedAt }, context) => ({
    name: describeStudent(context, courseId, studentNumber),
    fields: listFields(context, {
      date: formatDay(markedAt, context.language),
      status: context.t(`attendance.status.${status}`),
    }),
  }),

  attendanceMinimum: ({ percent }, { t }) => ({
    fields: [[t('attendance.minimum.label'), String(percent)]],
  }),

  attendanceSession({ courseId, week, startedAt, endedAt, marks }, context) {
    const markFields = marks.map(({ studentNumber, status }): DescribedField => [
      describeStudent(context, courseId, studentNumber),
      context.t(`sync.conflicts.attendance.${status}`),
    ]);
    return {
      name: formatDay(startedAt, context.language),
      fields: [...listFields(context, { week, hasEnded: endedAt !== null }), ...markFields],
    };
  },

  liveActivity({ title, state, items, scoreVisibility, hiddenWords }, context) {
    const { t } = context;
    const itemFields = items.map((item, index): DescribedField => {
      const lines = [item.stem, ...item.options].map(toPlainText);
      const key = describeKey(item, t);
      if (key) lines.push(t('grading.key', { key }));
      return [t('sync.conflicts.questionNumber', { number: index + 1 }), lines.join('\n')];
    });
    const settings = listFields(context, {
      name: title,
      hasStarted: state !== 'draft',
      hasEnded: state === 'ended',
      scoreVisibility: t(`live.visibility.${scoreVisibility}.label`),
      hiddenWords: hiddenWords.join(', '),
    });
    return { name: title, fields: [...settings, ...itemFields] };
  },

  liveResult: ({ id, responses, rosterCount }, context) => ({
    name: context.findRecord('liveActivity', id)?.title,
    fields: listFields(context, { responseCount: responses.length, rosterCount }),
  }),

  printSettings: ({ institution, paperSize }, { t }) => ({
    fields: [
      [t('settings.print.institution'), institution],
      [t('settings.print.paperSize'), t(`settings.print.paperSizes.${paperSize}`)],
    ],
  }),

  file: ({ name }) => ({ name, fields: [] }),
};
