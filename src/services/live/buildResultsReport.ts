import { isFullScore } from '../../domain/analysis/ranking';
import {
  computeAggregates,
  computeQuizOutcome,
  type QuizOutcome,
} from '../../domain/live/activityOutcome';
import { MAX_CLOUD_WORD_COUNT } from '../../domain/live/layOutCloud';
import type { LiveActivity, LiveResult } from '../../domain/live/records';
import { toPlainText } from '../../domain/richText/toPlainText';
import { buildAggregateBars } from '../../i18n/buildAggregateBars';
import {
  describeKey,
  describeWrongAnswer,
  formatElapsedTime,
  listOptionLabels,
} from '../../i18n/describeActivity';
import { formatDayAndTime } from '../../i18n/formatDates';
import { formatMeanPoints, formatPercent, formatPoints } from '../../i18n/formatNumbers';
import type { Locale } from '../../i18n/types';
import type { Report, ReportBlock } from '../documents/report/types';
import type { EndedActivity } from './activities';

function buildParticipationFigure({ responses, rosterCount }: LiveResult, { t }: Locale) {
  const value = rosterCount > 0 ? `${responses.length} / ${rosterCount}` : String(responses.length);
  return { value, label: t('results.tookPart') };
}

function buildRankingTable(quiz: QuizOutcome, startedAt: number, locale: Locale): ReportBlock {
  const { t, language } = locale;
  return {
    kind: 'table',
    columns: [
      { header: t('live.export.rank'), weight: 0.6 },
      { header: t('live.export.name'), weight: 3 },
      { header: t('classroom.studentNumber'), weight: 1.6 },
      { header: t('live.export.time'), weight: 1.2, align: 'right' },
      { header: t('live.export.score'), align: 'right' },
    ],
    rows: quiz.rankedEntries.map(({ rank, name, number, submittedAt, points }) => {
      const score = formatPoints(points, language);
      return [
        String(rank),
        name,
        number,
        formatElapsedTime(submittedAt - startedAt, t),
        isFullScore({ points, maxPoints: quiz.maxPoints })
          ? { text: `★ ${score}`, isBold: true, tone: 'good' }
          : score,
      ];
    }),
  };
}

function buildQuestionTable(
  quiz: QuizOutcome,
  activity: LiveActivity,
  locale: Locale,
): ReportBlock {
  const { t, language } = locale;
  return {
    kind: 'table',
    columns: [
      { header: t('live.editor.question'), weight: 3.5 },
      { header: t('live.results.key'), weight: 1.6 },
      { header: t('live.results.commonestWrong'), weight: 2.2 },
      { header: t('live.export.right'), weight: 0.8, align: 'right' },
    ],
    rows: quiz.questions.map(({ correctCount, commonestWrong }, index) => {
      const item = activity.items[index];
      return [
        `${index + 1}. ${toPlainText(item.stem)}`,
        describeKey(item, t),
        commonestWrong ? describeWrongAnswer(item, commonestWrong, t) : '',
        formatPercent(correctCount / quiz.rankedEntries.length, language),
      ];
    }),
  };
}

function buildQuizBlocks({ activity, result }: EndedActivity, locale: Locale): ReportBlock[] {
  const { t, language } = locale;
  const quiz = computeQuizOutcome(activity, result.responses);
  const { rankedEntries, averagePoints, maxPoints } = quiz;
  if (averagePoints === null) return [{ kind: 'paragraph', text: t('results.empty.title') }];

  const average = formatMeanPoints(averagePoints, language);
  const fullScorers = rankedEntries.filter(({ points }) => isFullScore({ points, maxPoints }));
  const figures = [
    buildParticipationFigure(result, locale),
    { value: `${average} / ${formatPoints(maxPoints, language)}`, label: t('results.average') },
    { value: String(fullScorers.length), label: t('live.export.fullScores') },
  ];
  return [
    { kind: 'figures', figures },
    { kind: 'heading', text: t('live.results.views.ranking') },
    buildRankingTable(quiz, result.startedAt, locale),
    { kind: 'heading', text: t('live.results.views.questions') },
    buildQuestionTable(quiz, activity, locale),
  ];
}

function buildAggregateBlocks({ activity, result }: EndedActivity, locale: Locale): ReportBlock[] {
  const itemBlocks = computeAggregates(activity, result.responses).flatMap(
    (aggregate, index): ReportBlock[] => {
      const item = activity.items[index];
      const bars = buildAggregateBars(aggregate, listOptionLabels(item, locale.t), locale);
      return [
        { kind: 'heading', level: 2, text: toPlainText(item.stem) },
        bars.length > 0
          ? { kind: 'bars', bars: bars.slice(0, MAX_CLOUD_WORD_COUNT) }
          : { kind: 'paragraph', text: locale.t('classroom.aggregate.noAnswers'), tone: 'muted' },
      ];
    },
  );
  return [{ kind: 'figures', figures: [buildParticipationFigure(result, locale)] }, ...itemBlocks];
}

function buildAbsenteeBlocks({ absentees }: LiveResult, { t }: Locale): ReportBlock[] {
  if (absentees.length === 0) return [];
  const columns = [
    { header: t('classroom.studentNumber') },
    { header: t('live.export.name'), weight: 3 },
  ];
  return [
    { kind: 'heading', text: t('live.results.didNotTakePart') },
    { kind: 'table', columns, rows: absentees.map(({ number, name }) => [number, name]) },
  ];
}

export function buildResultsReport(ended: EndedActivity, locale: Locale): Report {
  const { course, activity, result } = ended;
  const buildBlocks = activity.kind === 'quiz' ? buildQuizBlocks : buildAggregateBlocks;
  return {
    title: activity.title,
    subtitle: [
      `${course.code} ${course.name}`,
      locale.t(`live.kinds.${activity.kind}`),
      formatDayAndTime(result.startedAt, locale.language),
    ].join(' · '),
    blocks: [...buildBlocks(ended, locale), ...buildAbsenteeBlocks(result, locale)],
  };
}
