import { useState } from 'react';
import { DetailPage } from '../../../components/DetailPage';
import { PageScroll } from '../../../components/PageScroll';
import { QueryView } from '../../../components/QueryView';
import { SelectField } from '../../../components/SelectField';
import { findOnlyPrintedGeneration } from '../../../domain/exam/examState';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { useGradedExam } from '../../../hooks/queries/gradedExams';
import { useLocale } from '../../../hooks/useLocale';
import { describeVersion } from '../../../i18n/describeExam';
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
  const [generationId, setGenerationId] = useState(findOnlyPrintedGeneration(gradedExam)?.id);
  const [savedCount, setSavedCount] = useState(0);
  const generation = generations.find(({ id }) => id === generationId);
  if (generations.length === 0) return <NotGeneratedState examId={exam.id} />;

  const options = [...generations]
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber)
    .map(option => ({ value: option.id, label: describeVersion(option, t) }));
  const generationField = (
    <SelectField
      label={t('grading.typing.version')}
      options={options}
      value={generation?.id ?? null}
      onChange={(value: string) => setGenerationId(value)}
    />
  );
  if (!generation) return <PageScroll>{generationField}</PageScroll>;
  return (
    <TypedSheetForm
      key={`${generation.id}:${savedCount}`}
      gradedExam={gradedExam}
      generation={generation}
      studentNumber={studentNumber}
      generationField={options.length > 1 && generationField}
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
