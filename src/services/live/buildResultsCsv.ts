import { toDecimal } from '../../domain/common/points';
import { computeQuizOutcome } from '../../domain/live/activityOutcome';
import { isAnswered } from '../../domain/live/answerRules';
import type { Answer, LiveResponse } from '../../domain/live/records';
import { toPlainText } from '../../domain/richText/toPlainText';
import { listOptionLabels } from '../../i18n/describeActivity';
import type { DocumentContext } from '../documents/documentContext';
import type { CsvCell } from '../documents/encodeCsv';
import { encodeReportCsv } from '../documents/report/encodeReportCsv';
import type { EndedActivity } from './activities';

function formatAnswer(answer: Answer, optionLabels: readonly string[]): string {
  return [answer]
    .flat()
    .filter(isAnswered)
    .map(part => (typeof part === 'number' ? optionLabels[part] : part?.trim()))
    .join(' | ');
}

/** One row for each student, with their answers. Those who did not take part come last. */
export function buildResultsCsv(
  { activity, result }: EndedActivity,
  { t, language }: DocumentContext,
): Uint8Array {
  const optionLabels = activity.items.map(item => listOptionLabels(item, t));
  const buildRow = (response: LiveResponse, scoreCells: CsvCell[]): CsvCell[] => [
    response.number,
    response.name,
    ...scoreCells,
    new Date(response.submittedAt).toISOString(),
    ...optionLabels.map((labels, index) => formatAnswer(response.answers[index], labels)),
  ];

  const quiz = activity.kind === 'quiz' ? computeQuizOutcome(activity, result.responses) : null;
  const responseRows = quiz
    ? quiz.rankedEntries.map(entry =>
        buildRow(entry, [entry.rank, toDecimal(entry.points), toDecimal(quiz.maxPoints)]),
      )
    : result.responses.map(response => buildRow(response, []));
  const header = [
    t('classroom.studentNumber'),
    t('live.export.name'),
    ...(quiz ? [t('live.export.rank'), t('live.export.score'), t('live.export.maxScore')] : []),
    t('live.export.submittedAt'),
    ...activity.items.map((item, index) => `${index + 1}. ${toPlainText(item.stem)}`),
  ];
  const absenteeRows = result.absentees.map(({ number, name }) =>
    header.map((_title, column) => [number, name][column] ?? null),
  );
  return encodeReportCsv([header, ...responseRows, ...absenteeRows], language);
}
