import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { TFunction } from 'i18next';
import type { QuestionBank } from '../../domain/bank/questionBank';
import { formatCsvHeader, formatCsvRow } from '../../domain/bankFormats/csv/formatCsvRow';
import type { ExportedQuestion } from '../../domain/bankFormats/exportedQuestion';
import {
  formatMoodleQuestion,
  formatMoodleQuiz,
} from '../../domain/bankFormats/moodleXml/formatMoodleXml';
import { listOutcomeCodes } from '../../domain/outcomes/listOutcomeCodes';
import type { DocumentContext } from '../documents/documentContext';
import { encodeCsv } from '../documents/encodeCsv';
import type { RecordReader } from '../workspace/recordReader';
import { readQuestionPictures } from './copyQuestions';

export interface BankExport extends Pick<QuestionBank, 'questions' | 'outcomes'> {
  format: 'xml' | 'csv';
}

function createCsvHeader(t: TFunction): string[] {
  return formatCsvHeader(field => t(`imports.columns.${field}`));
}

export async function exportBank(
  reader: Pick<RecordReader, 'readFile'>,
  { questions, outcomes, format }: BankExport,
  { t, reportProgress }: DocumentContext,
): Promise<Uint8Array> {
  async function formatQuestions<Part>(
    formatPart: (question: ExportedQuestion, previousTopic?: string) => Part,
  ) {
    const parts: Part[] = [];
    for (const [index, question] of questions.entries()) {
      await reportProgress(index, questions.length);
      const files = await readQuestionPictures(reader, [question]);
      const pictures = new Map(
        [...files].map(([id, { mimeType, bytes }]) => [id, { mimeType, base64: toBase64(bytes) }]),
      );
      const outcomeCodes = listOutcomeCodes(question.outcomeIds, outcomes);
      parts.push(formatPart({ ...question, outcomeCodes, pictures }, questions[index - 1]?.topic));
    }
    return parts;
  }

  return format === 'xml'
    ? utf8ToBytes(formatMoodleQuiz(await formatQuestions(formatMoodleQuestion)))
    : encodeCsv([createCsvHeader(t), ...(await formatQuestions(formatCsvRow))]);
}

/** The header without its picture column, and one example of each type. */
export function buildCsvTemplate({ t }: DocumentContext): Uint8Array {
  const topic = t('imports.template.topic');
  return encodeCsv([
    createCsvHeader(t).slice(0, -1),
    [
      t('imports.template.mc'),
      '$x$',
      '$2x$',
      '$x^2$',
      '$2$',
      '',
      'B',
      'mc',
      topic,
      1,
      '',
      1,
      '',
      '',
    ],
    [t('imports.template.tf'), '', '', '', '', '', t('common.true'), 'tf', topic, 1, '', 1, '', ''],
    [t('imports.template.short'), '', '', '', '', '', '6', 'short', topic, 2, '', 2, '', ''],
  ]);
}
