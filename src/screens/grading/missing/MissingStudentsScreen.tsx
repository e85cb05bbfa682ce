import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DetailPage } from '../../../components/DetailPage';
import { Dialog } from '../../../components/Dialog';
import { Dock } from '../../../components/Dock';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { PageList } from '../../../components/PageList';
import { QueryView } from '../../../components/QueryView';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { findNearbySheets, listMissingStudents } from '../../../domain/grading/missingStudents';
import { useGradedExam } from '../../../hooks/queries/gradedExams';
import { useSetAbsences } from '../../../hooks/queries/grading';
import { useLocale } from '../../../hooks/useLocale';
import type { ScreenProps } from '../../../navigation/params';
import { MissingStudentCard } from './MissingStudentCard';
import { NearbySheet } from './NearbySheet';

function MissingStudentList({ gradedExam }: { gradedExam: GradedExam }) {
  const { t } = useLocale();
  const setAbsences = useSetAbsences();
  const [comparedStudentId, setComparedStudentId] = useState<string | null>(null);
  const { exam, roster, gradedResults } = gradedExam;
  const missingStudents = listMissingStudents(gradedExam);
  const comparedStudent = missingStudents.find(
    ({ student }) => student.id === comparedStudentId,
  )?.student;
  const studentNumbers = missingStudents.flatMap(({ student, status }) =>
    status ? [] : student.number,
  );
  const emptyCause = roster.length > 0 ? 'complete' : 'noRoster';

  return (
    <>
      <PageList
        gap={12}
        items={missingStudents}
        getKey={({ student }) => student.id}
        renderItem={missing => (
          <MissingStudentCard
            {...missing}
            gradedExam={gradedExam}
            onShowAllSheets={() => setComparedStudentId(missing.student.id)}
          />
        )}
        header={
          missingStudents.length > 0 && (
            <Notice tone="surface" message={t('grading.missing.notZero')} />
          )
        }
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t(`grading.missing.${emptyCause}.title`)}
            message={t(`grading.missing.${emptyCause}.message`)}
          />
        }
      />
      {studentNumbers.length > 0 && (
        <Dock
          title={t('grading.missing.count', { count: studentNumbers.length })}
          subtitle={exam.name}
        >
          <Button
            variant="gold"
            label={t('grading.missing.markAbsent')}
            onPress={() => setAbsences.mutate({ exam, studentNumbers, status: 'absent' })}
          />
        </Dock>
      )}
      {comparedStudent && (
        <Dialog
          title={`${comparedStudent.name} · ${comparedStudent.number}`}
          onClose={() => setComparedStudentId(null)}
        >
          <AppText variant="small" color="muted">
            {t('grading.missing.nearbyHint')}
          </AppText>
          {findNearbySheets(gradedResults, comparedStudent).map(gradedResult => (
            <NearbySheet
              key={gradedResult.result.id}
              gradedResult={gradedResult}
              student={comparedStudent}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

export function MissingStudentsScreen({ route }: ScreenProps<'MissingStudents'>) {
  const { t } = useLocale();
  return (
    <DetailPage title={t('grading.missing.title')}>
      <QueryView query={useGradedExam(route.params.examId)}>
        {gradedExam => <MissingStudentList gradedExam={gradedExam} />}
      </QueryView>
    </DetailPage>
  );
}
