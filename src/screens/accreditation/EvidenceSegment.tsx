import Paperclip from 'lucide-react-native/icons/paperclip';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import type { CourseAccreditation } from '../../domain/accreditation/courseAccreditation';
import type { Course } from '../../domain/course/records';
import { useCourseAccreditation } from '../../hooks/queries/accreditation';
import { useLocale } from '../../hooks/useLocale';
import { NoLearningOutcomesState } from '../outcomes/NoOutcomesState';
import { AddEvidenceButtons } from './AddEvidenceButtons';
import { EvidenceList } from './EvidenceList';
import { ExamFilingRow } from './ExamFilingRow';

function CourseEvidence({ course, outcomes, evidence, gradedExams }: CourseAccreditation) {
  const { t } = useLocale();
  const hasOutcomes = outcomes.length > 0;
  return (
    <>
      {!hasOutcomes && (
        <NoLearningOutcomesState
          courseId={course.id}
          message={t('accreditation.evidence.needsOutcomes')}
        />
      )}
      {hasOutcomes && evidence.length === 0 && (
        <EmptyState
          icon={Paperclip}
          title={t('accreditation.evidence.emptyTitle')}
          message={t('accreditation.evidence.empty')}
        />
      )}
      {hasOutcomes && <AddEvidenceButtons courseId={course.id} outcomes={outcomes} />}
      <EvidenceList evidence={evidence} outcomes={outcomes} />
      {gradedExams.length > 0 && (
        <>
          <SectionHeading title={t('accreditation.filing.title')} />
          <AppText variant="small" color="muted">
            {t('accreditation.filing.hint')}
          </AppText>
          <RowGroup>
            {gradedExams.map(gradedExam => (
              <ExamFilingRow
                key={gradedExam.exam.id}
                gradedExam={gradedExam}
                filedAt={evidence.find(file => file.sourceExamId === gradedExam.exam.id)?.addedAt}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export function EvidenceSegment({ course }: { course: Course }) {
  return (
    <QueryView query={useCourseAccreditation(course.id)} isInline>
      {accreditation => <CourseEvidence {...accreditation} />}
    </QueryView>
  );
}
