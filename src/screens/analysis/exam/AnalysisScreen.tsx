import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { DetailPage } from '../../../components/DetailPage';
import { Notice } from '../../../components/Notice';
import { PageList } from '../../../components/PageList';
import { QueryView } from '../../../components/QueryView';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { VersionAnalysis } from '../../../domain/analysis/analyzeVersions';
import { useExamReport } from '../../../hooks/queries/analysis';
import { useLocale } from '../../../hooks/useLocale';
import { getVersionLabel } from '../../../i18n/describeExamAnalysis';
import type { ScreenProps } from '../../../navigation/params';
import { ANALYSIS_SEGMENTS, type AnalysisSegment } from '../../../navigation/params/analysis';
import type { ExamReport } from '../../../services/analysis/examReport';
import { ExamExportMenu } from './ExamExportMenu';
import { ExamOverview } from './ExamOverview';
import { NoResultsState } from './NoResultsState';
import { UncountedNotice } from './UncountedNotice';
import { useOutcomesContent } from './useOutcomesContent';
import { useQuestionsContent } from './useQuestionsContent';
import { useStudentsContent } from './useStudentsContent';

interface VersionSelectorProps {
  versions: readonly VersionAnalysis[];
  selected: VersionAnalysis;
  onSelect(index: number): void;
}

function VersionSelector({ versions, selected, onSelect }: VersionSelectorProps) {
  const locale = useLocale();
  const title = locale.t('analysis.versions.title');
  return (
    <Notice tone="surface" title={title} message={locale.t('analysis.versions.message')}>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2">
        {versions.map((version, index) => (
          <Chip
            key={index}
            role="radio"
            label={`${getVersionLabel(version, versions, locale)} (${version.studentCount})`}
            isSelected={version === selected}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </Notice>
  );
}

interface AnalysisListProps {
  report: ExamReport;
  segment: AnalysisSegment;
  onSelectSegment(segment: AnalysisSegment): void;
}

function AnalysisList({ report, segment, onSelectSegment }: AnalysisListProps) {
  const { t } = useLocale();
  const [versionIndex, setVersionIndex] = useState(0);
  const { versions, gradedExam } = report;
  const version = versions.at(versionIndex) ?? versions[0];
  const contentsBySegment = {
    questions: useQuestionsContent(gradedExam.exam.id, version),
    students: useStudentsContent(report),
    outcomes: useOutcomesContent(report),
  };
  const content = contentsBySegment[segment];
  return (
    <PageList
      items={content.rowKeys}
      getKey={key => key}
      renderItem={(_, index) => content.renderRow(index)}
      gap={segment === 'questions' ? 8 : 0}
      emptyState={content.emptyState}
      header={
        <>
          {versions.length > 1 && (
            <VersionSelector versions={versions} selected={version} onSelect={setVersionIndex} />
          )}
          <ExamOverview analysis={report} version={version} />
          <UncountedNotice ranking={report} />
          <SegmentedControl
            purpose="tabs"
            label={t('analysis.plainTitle')}
            options={ANALYSIS_SEGMENTS.map(value => ({
              value,
              label: t(`analysis.segments.${value}`),
            }))}
            value={segment}
            onChange={onSelectSegment}
          />
          {content.header}
        </>
      }
    />
  );
}

export function AnalysisScreen({ route, navigation }: ScreenProps<'Analysis'>) {
  const { t } = useLocale();
  const reportQuery = useExamReport(route.params.examId);
  const name = reportQuery.data?.gradedExam.exam.name;
  return (
    <DetailPage
      width="wide"
      title={name ? t('analysis.title', { name }) : t('analysis.plainTitle')}
      actions={reportQuery.data && <ExamExportMenu report={reportQuery.data} />}
    >
      <QueryView query={reportQuery}>
        {report =>
          report.versions.length === 0 ? (
            <NoResultsState ranking={report} />
          ) : (
            <AnalysisList
              report={report}
              segment={
                ANALYSIS_SEGMENTS.find(value => value === route.params.segment) ?? 'questions'
              }
              onSelectSegment={segment => navigation.setParams({ segment })}
            />
          )
        }
      </QueryView>
    </DetailPage>
  );
}
