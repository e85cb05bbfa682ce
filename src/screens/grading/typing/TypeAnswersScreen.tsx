import { useState } from 'react';
import { DetailPage } from '../../../components/DetailPage';
import { QueryView } from '../../../components/QueryView';
import { SelectField } from '../../../components/SelectField';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { useGradedExam } from '../../../hooks/queries/gradedExams';
import { useLocale } from '../../../hooks/useLocale';
import type { ScreenProps } from '../../../navigation/params';
import { NotGeneratedState } from '../NotGeneratedState';
import { TypedSheetForm } from './TypedSheetForm';

function TypedSheets({
  gradedExam,
  studentNumber,
}: {
  gradedExam: GradedExam;
  studentNumber?: string;
}) {
  const { t } = useLocale();
  const { exam, generations } = gradedExam;
  const [generationId, setGenerationId] = useState(exam.currentGenerationId);
  const [savedCount, setSavedCount] = useState(0);
  const generation = generations.find(({ id }) => id === generationId);
  if (!generation) return <NotGeneratedState examId={exam.id} />;

  const options = [...generations]
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber)
    .map(({ id, sequenceNumber }) => ({
      value: id,
      label: t('grading.version', { number: sequenceNumber }),
    }));
  return (
    <TypedSheetForm
      key={`${generation.id}:${savedCount}`}
      gradedExam={gradedExam}
      generation={generation}
      studentNumber={studentNumber}
      generationField={
        options.length > 1 && (
          <SelectField
            label={t('grading.typing.version')}
            options={options}
            value={generation.id}
            onChange={value => setGenerationId(value)}
          />
        )
      }
      onSaved={() => setSavedCount(savedCount + 1)}
    />
  );
}

export function TypeAnswersScreen({ route }: ScreenProps<'TypeAnswers'>) {
  const { t } = useLocale();
  return (
    <DetailPage title={t('grading.typing.title')}>
      <QueryView query={useGradedExam(route.params.examId)}>
        {gradedExam => (
          <TypedSheets gradedExam={gradedExam} studentNumber={route.params.studentNumber} />
        )}
      </QueryView>
    </DetailPage>
  );
}
