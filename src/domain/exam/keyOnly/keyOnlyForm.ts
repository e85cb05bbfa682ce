import * as z from 'zod';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT, OPTION_LETTERS } from '../../common/optionLetters';
import { POINT_SCALE, toDecimal } from '../../common/points';
import type { AnswerKey, AnswerKeyEntry } from '../../grading/answerKey';
import { type ExamDetails, examDetailsSchema, pointsTextSchema } from '../examForm';
import { isWrittenItem } from '../items';
import { BOOKLET_LETTERS, type ExamItem } from '../records';

export const MAX_WRITTEN_COUNT = 20;

const bookletTextSchema = z.string().max(4000, 'common.validation.tooLong');

export const keyOnlyFormSchema = examDetailsSchema.extend({
  optionCount: z.int().min(MIN_OPTION_COUNT).max(MAX_OPTION_COUNT),
  writtenCount: z.int().min(0).max(MAX_WRITTEN_COUNT),
  points: pointsTextSchema,
  writtenPoints: pointsTextSchema,
  /** One for each booklet letter. Those past `bookletCount` are ignored. */
  booklets: z.array(z.object({ key: bookletTextSchema, order: bookletTextSchema })),
});

export type KeyOnlyFormInput = z.input<typeof keyOnlyFormSchema>;
export type KeyOnlyValues = Omit<z.output<typeof keyOnlyFormSchema>, 'name' | 'date'>;
type KeyFields = Omit<KeyOnlyFormInput, keyof ExamDetails>;

export const EMPTY_KEY_FIELDS: KeyFields = {
  optionCount: MAX_OPTION_COUNT,
  writtenCount: 0,
  points: '1',
  writtenPoints: '1',
  booklets: BOOKLET_LETTERS.map(() => ({ key: '', order: '' })),
};

function formatLetters(optionIndexes: number[]): string {
  return optionIndexes.map(index => OPTION_LETTERS[index]).join('');
}

function formatOrderEntry({ itemIndex, optionOrder }: AnswerKeyEntry): string {
  const isShuffled = optionOrder.some((optionIndex, printedIndex) => optionIndex !== printedIndex);
  return `${itemIndex + 1}${isShuffled ? formatLetters(optionOrder) : ''}`;
}

/** Turns the current key of a key-only exam back into the text of its form. */
export function formatKeyFields({ entriesByBooklet }: AnswerKey): KeyFields {
  const items = (entriesByBooklet.get('A') ?? []).map(({ item }) => item);
  const formatItemPoints = (item?: ExamItem) => String(toDecimal(item?.points ?? POINT_SCALE));
  return {
    optionCount: items[0].optionCount,
    writtenCount: items.filter(isWrittenItem).length,
    points: formatItemPoints(items[0]),
    writtenPoints: formatItemPoints(items.find(isWrittenItem)),
    booklets: BOOKLET_LETTERS.map(letter => {
      const entries = entriesByBooklet.get(letter) ?? [];
      if (letter !== 'A' && entries.some(({ item }) => items.includes(item))) {
        return { key: '', order: entries.map(formatOrderEntry).join(' ') };
      }
      const key = formatLetters(entries.flatMap(entry => entry.acceptedOptionIndexes.slice(0, 1)));
      return { key: key.replace(/.{5}(?=.)/g, '$& '), order: '' };
    }),
  };
}
