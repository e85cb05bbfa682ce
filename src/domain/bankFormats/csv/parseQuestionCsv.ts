import { DIFFICULTIES, QUESTION_TYPES } from '../../bank/records';
import { parsePoints } from '../../common/points';
import { collapseWhitespace } from '../../common/text';
import { readDelimitedText } from '../../files/readDelimitedText';
import { formatPicture, replacePictures } from '../../richText/pictureMarkup';
import { parseTruthValue, resolveWrittenKey } from '../sourceAnswers';
import {
  attachPicture,
  BankFormatError,
  createTextAttachments,
  MAX_IMPORTED_QUESTIONS,
  type SourceEntry,
} from '../sourceEntry';
import {
  type CsvColumns,
  type CsvField,
  findCsvColumns,
  isCsvHeaderRow,
  normalizeCsvWord,
} from './csvColumns';

export const MAX_TITLE_ROW_COUNT = 30;

const TYPE_PATTERNS = {
  mc: /^(mcq?|multi(ple)?choice|singlechoice|coktansecmeli|test)$/,
  tf: /^(tf|true(or)?false|dy|dogruyanlis)$/,
  short: /^(sa|short(answer)?|kisa(cevap|yanit)(li)?)$/,
};
const DIFFICULTY_PATTERNS = {
  easy: /^(easy|kolay)$/,
  medium: /^(medium|orta)$/,
  hard: /^(hard|zor)$/,
};

/** Removes the apostrophe that keeps a spreadsheet from running the cell as a formula. */
function readCell(cell = ''): string {
  return cell.trim().replace(/^'(?='*[=+\-@])/, '');
}

function readSettings(readField: (field: CsvField) => string) {
  const [week, points, keepOrder] = [
    readField('week'),
    readField('points'),
    readField('keepOptionOrder'),
  ];
  const difficulty = normalizeCsvWord(readField('difficulty'));
  return {
    categoryPath: [collapseWhitespace(readField('topic'))],
    week: week ? Number(week.replace(/week|hafta/i, '').replace(',', '.')) : undefined,
    points: points ? (parsePoints(points) ?? NaN) : undefined,
    outcomeCodes: readField('outcomes')
      .split(/[,;|\n]/)
      .map(collapseWhitespace)
      .filter(Boolean),
    estimatedDifficulty: DIFFICULTIES.find(level => DIFFICULTY_PATTERNS[level].test(difficulty)),
    keepOptionOrder: keepOrder
      ? (parseTruthValue(keepOrder) ?? /^(y|yes|e|evet|x|1)$/i.test(keepOrder))
      : undefined,
  };
}

function readRow(
  cells: readonly string[],
  { fieldIndexes, optionIndexes }: CsvColumns,
): SourceEntry {
  const readField = (field: CsvField) => readCell(cells[fieldIndexes[field]]);
  const attachments = createTextAttachments();
  const pictureData =
    readField('pictures') &&
    cells
      .slice(fieldIndexes.pictures)
      .map(cell => readCell(cell))
      .join('');
  const attachPictures = (markup: string) =>
    replacePictures(markup, ({ fileId, width, height, description }) => {
      const base64 = pictureData.split(`${fileId}:`).at(1)?.split('.', 1)[0] ?? '';
      return formatPicture(attachPicture(attachments, { base64, width, height }, description));
    });

  const stem = attachPictures(readField('stem'));
  const options = optionIndexes.map(index => attachPictures(readCell(cells[index])));
  while (options.at(-1) === '') options.pop();

  const typeName = normalizeCsvWord(readField('type'));
  const type = QUESTION_TYPES.find(candidate => TYPE_PATTERNS[candidate].test(typeName));
  if (typeName && !type) return { kind: 'skipped', reason: 'unsupportedType', stem };
  const content = resolveWrittenKey(readField('key'), options, type);
  if (!content) return { kind: 'skipped', reason: 'unclearKey', stem };
  return { kind: 'question', stem, ...content, ...readSettings(readField), ...attachments };
}

export function* parseQuestionCsv(text: string): Generator<SourceEntry> {
  const table = readDelimitedText(text, {
    isHeaderRow: isCsvHeaderRow,
    maxRowCount: MAX_IMPORTED_QUESTIONS + MAX_TITLE_ROW_COUNT,
  });
  if (!table.ok) throw new BankFormatError(table.cause, table.lineNumber);
  const { rows, headerIndex } = table.value;
  if (headerIndex < 0) return;
  const header = rows[headerIndex].cells;
  const columns = findCsvColumns(header);
  const { stem: stemIndex, key: keyIndex } = columns.fieldIndexes;

  for (const { cells } of rows.slice(headerIndex + 1)) {
    if (cells.every((cell, index) => cell === header[index])) continue;
    const isQuestion = [stemIndex, keyIndex, ...columns.optionIndexes].some(index =>
      readCell(cells[index]),
    );
    yield isQuestion ? readRow(cells, columns) : { kind: 'passage' };
  }
}
