import FilePen from 'lucide-react-native/icons/file-pen';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { DetailPage } from '../../components/DetailPage';
import { Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getCurrentGeneration } from '../../domain/exam/examState';
import type { ExamGeneration } from '../../domain/exam/records';
import type { GradedExam } from '../../domain/grading/gradeExam';
import { useGradedExam } from '../../hooks/queries/gradedExams';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/params';
import { EXAM_SEGMENTS, type ExamSegment } from '../../navigation/params/exams';
import { ExamResultsList } from '../grading/ExamResultsList';
import { AnswerKeySegment } from './detail/AnswerKeySegment';
import { ExamMenu } from './detail/ExamMenu';
import { ExamSummary } from './detail/ExamSummary';
import { PrintSegment } from './detail/PrintSegment';
import { ResultShortcuts } from './detail/ResultShortcuts';
import { VersionField } from './detail/VersionField';

function DraftExam({ gradedExam }: { gradedExam: GradedExam }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { exam } = gradedExam;
  return (
    <PageScroll>
      <ExamSummary gradedExam={gradedExam} />
      {exam.currentGenerationId === null ? (
        <EmptyState
          icon={FilePen}
          title={t('exams.draft.title')}
          message={t('exams.draft.message')}
        >
          <Button
            label={t('exams.draft.action')}
            onPress={() => navigation.navigate('EditExam', { examId: exam.id })}
          />
        </EmptyState>
      ) : (
        <Notice tone="caution" message={t('exams.errors.generationNotSynced')} />
      )}
    </PageScroll>
  );
}

interface GeneratedExamProps {
  gradedExam: GradedExam;
  currentGeneration: ExamGeneration;
  requestedSegment: ExamSegment | undefined;
}

function GeneratedExam({ gradedExam, currentGeneration, requestedSegment }: GeneratedExamProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { exam, generations, results, roster } = gradedExam;
  // A choice of version lapses when a new one becomes current.
  const [choice, setChoice] = useState<{ chosenId: string; currentId: string } | null>(null);
  const chosenId = choice?.currentId === currentGeneration.id ? choice.chosenId : null;
  const generation = generations.find(({ id }) => id === chosenId) ?? currentGeneration;
  const defaultSegment = results.length > 0 ? 'results' : 'paper';
  const segment = EXAM_SEGMENTS.find(name => name === requestedSegment) ?? defaultSegment;

  function openScanner() {
    // Clearing the segment makes the results show on return, if there are any by then.
    navigation.setParams({ segment: undefined });
    navigation.navigate('Scanner', { examId: exam.id });
  }

  const header = (
    <>
      <ExamSummary gradedExam={gradedExam} generation={generation} />
      <SegmentedControl
        purpose="tabs"
        label={t('exams.exam')}
        options={EXAM_SEGMENTS.map(value => ({ value, label: t(`exams.segments.${value}`) }))}
        value={segment}
        onChange={selected => navigation.setParams({ segment: selected })}
      />
      {segment === 'results' ? (
        <ResultShortcuts examId={exam.id} />
      ) : (
        <VersionField
          gradedExam={gradedExam}
          generation={generation}
          onChange={id => setChoice({ chosenId: id, currentId: currentGeneration.id })}
        />
      )}
    </>
  );

  return (
    <>
      {segment === 'results' ? (
        <ExamResultsList gradedExam={gradedExam} header={header} />
      ) : (
        <PageScroll>
          {header}
          {segment === 'paper' ? (
            <PrintSegment exam={exam} generation={generation} />
          ) : (
            <AnswerKeySegment key={generation.id} gradedExam={gradedExam} generation={generation} />
          )}
        </PageScroll>
      )}
      <Dock
        title={t('exams.scannedCount', { number: results.length })}
        subtitle={
          roster.length > 0 ? t('courses.studentCount', { count: roster.length }) : undefined
        }
      >
        <Button
          variant="gold"
          icon={ScanLine}
          label={t('courses.shortcuts.scanSheets')}
          onPress={openScanner}
        />
      </Dock>
    </>
  );
}

export function ExamScreen({ route }: ScreenProps<'Exam'>) {
  const { t } = useLocale();
  const examQuery = useGradedExam(route.params.examId);
  return (
    <DetailPage
      title={examQuery.data?.exam.name ?? t('exams.exam')}
      actions={examQuery.data && <ExamMenu gradedExam={examQuery.data} />}
    >
      <QueryView query={examQuery}>
        {gradedExam => {
          const generation = getCurrentGeneration(gradedExam);
          if (!generation) return <DraftExam gradedExam={gradedExam} />;
          return (
            <GeneratedExam
              gradedExam={gradedExam}
              currentGeneration={generation}
              requestedSegment={route.params.segment}
            />
          );
        }}
      </QueryView>
    </DetailPage>
  );
}
