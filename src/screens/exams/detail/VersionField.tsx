import { SelectField } from '../../../components/SelectField';
import type { ExamGeneration } from '../../../domain/exam/records';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { useLocale } from '../../../hooks/useLocale';
import { describeVersion } from '../../../i18n/describeExam';
import { formatDayAndTime } from '../../../i18n/formatDates';

interface VersionFieldProps {
  gradedExam: GradedExam;
  generation: ExamGeneration;
  onChange(generationId: string): void;
}

export function VersionField({
  gradedExam: { exam, generations },
  generation,
  onChange,
}: VersionFieldProps) {
  const { t, language } = useLocale();
  if (generations.length < 2) return null;
  const options = [...generations]
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber)
    .map(({ id, sequenceNumber, exportedAt }) => ({
      value: id,
      label: t(`exams.versions.${id === exam.currentGenerationId ? 'current' : 'earlier'}`, {
        version: describeVersion({ id, sequenceNumber }, t),
      }),
      description:
        exportedAt === null
          ? t('exams.versions.notPrinted')
          : t('exams.versions.printed', { date: formatDayAndTime(exportedAt, language) }),
    }));
  return (
    <SelectField
      label={t('exams.versions.label')}
      isLabelHidden
      hint={t('exams.versions.hint')}
      options={options}
      value={generation.id}
      onChange={onChange}
    />
  );
}
