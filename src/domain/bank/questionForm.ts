import * as z from 'zod';
import { parsePoints, toDecimal } from '../common/points';
import { collapseWhitespace } from '../common/text';
import { createTextSchema } from '../common/validation';
import type { Picture } from '../richText/richText';
import { expandPictureAliases, extractPictures } from './pictureAliases';
import {
  areValidPoints,
  findContentIssues,
  isCourseWeek,
  MAX_TOPIC_LENGTH,
  type QuestionDraft,
} from './questionRules';
import { DIFFICULTIES, QUESTION_TYPES } from './records';

const DEFAULT_OPTION_COUNT = 4;

// Each type has its own fields, so that trying another type loses nothing that was typed.
const contentFieldsSchema = z.object({
  type: z.enum(QUESTION_TYPES),
  stem: z.string(),
  options: z.array(z.object({ text: z.string() })),
  optionKey: z.int().nullable(),
  trueFalseKey: z.int().nullable(),
  /** One answer on each line. */
  acceptedAnswers: z.string(),
  keepOptionOrder: z.boolean(),
  /** What the picture aliases in `stem` and `options` stand for. */
  pictures: z.array(z.custom<Picture>()),
});

export function toQuestionContent(values: z.infer<typeof contentFieldsSchema>) {
  const { type, pictures } = values;
  const toMarkup = (text: string) => expandPictureAliases(text.trim(), pictures);
  const answers = values.acceptedAnswers.split('\n').map(collapseWhitespace).filter(Boolean);
  return {
    type,
    stem: toMarkup(values.stem),
    options: type === 'mc' ? values.options.map(option => toMarkup(option.text)) : [],
    correctOptionIndex: { mc: values.optionKey, tf: values.trueFalseKey, short: null }[type],
    acceptedAnswers: type === 'short' ? [...new Set(answers)] : [],
    keepOptionOrder: type === 'mc' && values.keepOptionOrder,
  };
}

export function createQuestionFormSchema(weekCount: number) {
  return contentFieldsSchema
    .extend({
      topic: createTextSchema(MAX_TOPIC_LENGTH),
      week: z
        .string()
        .refine(text => isCourseWeek(Number(text), weekCount), 'bank.issues.weekRange'),
      outcomeIds: z.array(z.string()),
      points: z
        .string()
        .refine(text => areValidPoints(parsePoints(text) ?? 0), 'bank.issues.pointsRange'),
      estimatedDifficulty: z.enum(DIFFICULTIES).nullable(),
    })
    .superRefine((values, context) => {
      const keyField = values.type === 'mc' ? 'optionKey' : 'trueFalseKey';
      for (const { cause, field, index } of findContentIssues(toQuestionContent(values))) {
        const name = field === 'correctOptionIndex' ? keyField : field;
        const path = index === undefined ? [name] : [name, index, 'text'];
        context.addIssue({ code: 'custom', message: `bank.issues.${cause}`, path });
      }
    })
    .transform((values): QuestionDraft => ({
      ...toQuestionContent(values),
      topic: collapseWhitespace(values.topic),
      week: Number(values.week),
      outcomeIds: values.outcomeIds,
      points: parsePoints(values.points) ?? 0,
      estimatedDifficulty: values.estimatedDifficulty,
    }));
}

export type QuestionFormValues = z.input<ReturnType<typeof createQuestionFormSchema>>;

/** Fields that `question` omits start empty, or at week 1 and one point. */
export function toQuestionFormValues(question: Partial<QuestionDraft>): QuestionFormValues {
  const { type = 'mc', options = [], correctOptionIndex = null } = question;
  const optionTexts = options.length > 0 ? options : Array<string>(DEFAULT_OPTION_COUNT).fill('');
  const { texts, pictures } = extractPictures([question.stem ?? '', ...optionTexts]);
  return {
    type,
    pictures,
    stem: texts[0],
    options: texts.slice(1).map(text => ({ text })),
    optionKey: type === 'mc' ? correctOptionIndex : null,
    trueFalseKey: type === 'tf' ? correctOptionIndex : null,
    acceptedAnswers: question.acceptedAnswers?.join('\n') ?? '',
    keepOptionOrder: question.keepOptionOrder ?? false,
    topic: question.topic ?? '',
    week: String(question.week ?? 1),
    outcomeIds: question.outcomeIds ?? [],
    points: question.points === undefined ? '1' : String(toDecimal(question.points)),
    estimatedDifficulty: question.estimatedDifficulty ?? null,
  };
}

/** The form for the question after `saved`, with the same type, option count, tags and points. */
export function createNextFormValues(saved: QuestionDraft): QuestionFormValues {
  const { type, topic, week, outcomeIds, points } = saved;
  const options = saved.options.map(() => '');
  return toQuestionFormValues({ type, options, topic, week, outcomeIds, points });
}
