import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BarChart, type BarChartRow } from '../../../components/BarChart';
import { Card } from '../../../components/Card';
import { Medal } from '../../../components/Medal';
import { ResponsiveGrid } from '../../../components/ResponsiveGrid';
import type { ClassReport } from '../../../domain/analysis/classReport';
import { getMeanRatio } from '../../../domain/analysis/rankExam';
import { getScoreRatio } from '../../../domain/analysis/ranking';
import type { StudentExam, StudentProgress } from '../../../domain/analysis/studentProgress';
import { useLocale } from '../../../hooks/useLocale';
import {
  formatStanding,
  getStudentName,
  listStudentFigures,
  listStudentOutcomeBars,
} from '../../../i18n/describeStudentProgress';
import { formatRatio, formatScore } from '../../../i18n/formatNumbers';
import type { Locale } from '../../../i18n/types';
import { ChartCard } from '../ChartCard';
import { FigureTiles } from '../FigureList';
import { StudentTags } from '../StudentTags';

export interface StudentReportProps {
  classReport: ClassReport;
  progress: StudentProgress;
}

function toExamBar({ exam, standing, ranking }: StudentExam, locale: Locale): BarChartRow {
  const { t, language } = locale;
  const meanRatio = getMeanRatio(ranking);
  const classFigure = t('analysis.student.classFigure', {
    value: formatRatio(meanRatio, language),
  });
  const bar = {
    key: exam.id,
    label: exam.name,
    valueText: formatStanding(standing, locale),
    markerRatio: meanRatio ?? undefined,
  };
  if (standing.status !== 'graded') return { ...bar, ratio: 0, caption: classFigure };
  const rank = t('analysis.student.rank', { rank: standing.rank, total: ranking.ranked.length });
  const caption = [formatScore(standing.score, language), rank, classFigure].join(' · ');
  return { ...bar, ratio: getScoreRatio(standing.score), caption };
}

export function StudentSummary({ classReport, progress }: StudentReportProps) {
  const locale = useLocale();
  const { t } = locale;
  const name = getStudentName(progress, locale);
  const { course, attainments, hasRoster } = classReport;
  const outcomeBars = listStudentOutcomeBars(attainments, progress.studentNumber, locale);
  return (
    <>
      <Card variant="feature" className="flex-row items-center gap-4">
        <Medal name={name} diameter={64} />
        <View className="flex-1">
          <AppText variant="heading" headingLevel={2}>
            {name}
          </AppText>
          <AppText variant="small" color="muted">
            {`${progress.studentNumber} · ${course.code}`}
          </AppText>
          <StudentTags progress={progress} hasRoster={hasRoster} />
        </View>
      </Card>
      <FigureTiles figures={listStudentFigures(classReport, progress, locale)} />
      <ResponsiveGrid>
        {progress.exams.length > 0 && (
          <ChartCard title={t('analysis.class.exams')} caption={t('analysis.student.examCaption')}>
            <BarChart rows={progress.exams.map(exam => toExamBar(exam, locale))} />
          </ChartCard>
        )}
        {outcomeBars.length > 0 && (
          <ChartCard
            title={t('analysis.outcomes.title')}
            caption={t('analysis.student.outcomeCaption')}
          >
            <BarChart rows={outcomeBars} />
          </ChartCard>
        )}
      </ResponsiveGrid>
    </>
  );
}
