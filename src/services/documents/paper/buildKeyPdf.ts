import type { AnswerKey, AnswerKeyEntry } from '../../../domain/grading/answerKey';
import { describeKeyEntry, describeVersion } from '../../../i18n/describeExam';
import { formatDay } from '../../../i18n/formatDates';
import { formatPoints } from '../../../i18n/formatNumbers';
import type { DocumentContext } from '../documentContext';
import { createReportWriter } from '../report/buildReportPdf';
import type { ReportBlock, ReportCell, ReportColumn } from '../report/types';
import type { PaperInput } from './paperContext';

interface KeyInput extends Pick<PaperInput, 'course' | 'exam' | 'generation'> {
  answerKey: AnswerKey;
}

interface KeyColumn extends ReportColumn {
  cells: ReportCell[];
}

function buildKeyTable(
  { t, language }: DocumentContext,
  entries: AnswerKeyEntry[],
  firstBookletEntries: AnswerKeyEntry[],
): ReportBlock {
  const findNumberInFirstBooklet = ({ item }: AnswerKeyEntry) => {
    const index = firstBookletEntries.findIndex(entry => entry.item === item);
    return index < 0 || entries === firstBookletEntries ? '' : String(index + 1);
  };
  const allColumns: KeyColumn[] = [
    { header: t('paper.key.number'), cells: entries.map((_, index) => String(index + 1)) },
    {
      header: t('paper.key.answer'),
      weight: 3,
      cells: entries.map(entry => ({ text: describeKeyEntry(entry, t), isBold: true })),
    },
    {
      header: t('questions.fields.points'),
      cells: entries.map(({ item }) => formatPoints(item.points, language)),
    },
    { header: t('paper.key.numberInA'), weight: 1.5, cells: entries.map(findNumberInFirstBooklet) },
    {
      header: t('questions.fields.topic'),
      weight: 3,
      cells: entries.map(({ item }) => item.topic),
    },
  ];
  const columns = allColumns.filter(({ cells }) => cells.some(cell => cell !== ''));
  const rows = entries.map((_, index) => columns.map(({ cells }) => cells[index]));
  return { kind: 'table', columns, rows };
}

/** Builds one PDF with the current key of every booklet, each starting on a new page. */
export async function buildKeyPdf(
  context: DocumentContext,
  { course, exam, generation, answerKey }: KeyInput,
): Promise<Uint8Array> {
  const { t, language } = context;
  const subtitle = [
    `${course.code} ${exam.name}`,
    formatDay(exam.date, language),
    describeVersion(generation, t),
  ].join(' · ');
  const writer = await createReportWriter(context, {
    title: `${t('exams.key.title')} · ${subtitle}`,
  });
  const [firstBookletEntries] = answerKey.entriesByBooklet.values();
  for (const [letter, entries] of answerKey.entriesByBooklet) {
    await writer.appendReport({
      title: `${t('exams.key.title')} · ${t('exams.booklet', { letter })}`,
      subtitle,
      blocks: [buildKeyTable(context, entries, firstBookletEntries)],
    });
  }
  return writer.save();
}
