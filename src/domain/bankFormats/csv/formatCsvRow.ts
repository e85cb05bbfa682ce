import { OPTION_LETTERS, TRUE_OPTION_INDEX } from '../../common/optionLetters';
import { toDecimal } from '../../common/points';
import type { ExportedQuestion } from '../exportedQuestion';
import type { CsvField } from './csvColumns';

/** A spreadsheet cell holds 32,767 characters, so picture data continues in the next cells. */
const PICTURE_DATA_CHUNK = /.{1,32000}/g;
const TRAILING_FIELDS = [
  'key',
  'type',
  'topic',
  'week',
  'outcomes',
  'points',
  'difficulty',
  'keepOptionOrder',
] as const;

export function formatCsvHeader(getLabel: (field: CsvField) => string): string[] {
  return [
    getLabel('stem'),
    ...OPTION_LETTERS,
    ...TRAILING_FIELDS.map(getLabel),
    getLabel('pictures'),
  ];
}

function formatKey({ type, correctOptionIndex, acceptedAnswers }: ExportedQuestion): string {
  if (correctOptionIndex === null) return acceptedAnswers.join('\n');
  return type === 'tf'
    ? String(correctOptionIndex === TRUE_OPTION_INDEX)
    : OPTION_LETTERS[correctOptionIndex];
}

export function formatCsvRow(question: ExportedQuestion): string[] {
  const values = {
    key: formatKey(question),
    type: question.type,
    topic: question.topic,
    week: String(question.week),
    outcomes: question.outcomeCodes.join(', '),
    points: String(toDecimal(question.points)),
    difficulty: question.estimatedDifficulty ?? '',
    keepOptionOrder: question.type === 'mc' ? String(question.keepOptionOrder) : '',
  };
  const pictureData = [...question.pictures].map(([fileId, { base64 }]) => `${fileId}:${base64}.`);
  const cells = [
    question.stem,
    ...OPTION_LETTERS.map((_, index) => question.options[index] ?? ''),
    ...TRAILING_FIELDS.map(field => values[field]),
    ...(pictureData.join('').match(PICTURE_DATA_CHUNK) ?? ['']),
  ];
  // The importer removes one apostrophe before a formula sign, so an author's own gets a second.
  return cells.map(cell => cell.replace(/^'+[=+\-@]/, "'$&"));
}
