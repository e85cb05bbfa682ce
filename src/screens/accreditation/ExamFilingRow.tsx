import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import type { GradedExam } from '../../domain/grading/gradeExam';
import { useFileExamEvidence } from '../../hooks/queries/evidence';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { formatDay } from '../../i18n/formatDates';

interface ExamFilingRowProps {
  gradedExam: GradedExam;
  /** Omitted until the exam has been filed. */
  filedAt?: number;
}

export function ExamFilingRow({ gradedExam, filedAt }: ExamFilingRowProps) {
  const { t, language } = useLocale();
  const { showSuccess } = useFeedback();
  const fileExam = useFileExamEvidence();
  const { name } = gradedExam.exam;
  const label = t(filedAt ? 'accreditation.filing.again' : 'accreditation.filing.start');
  const characters = fileExam.data?.missingCharacters.join(' ');

  function startFiling() {
    fileExam.mutate(gradedExam, {
      onSuccess: ({ fileCount }) =>
        showSuccess(t('accreditation.filing.done', { count: fileCount })),
    });
  }

  return (
    <ListRow
      variant="flat"
      title={name}
      subtitle={
        filedAt
          ? t('accreditation.filing.filedOn', { date: formatDay(filedAt, language) })
          : t('accreditation.filing.notFiled')
      }
      trailing={
        <Button
          variant={filedAt ? 'outline' : 'gold'}
          size="compact"
          label={label}
          accessibilityLabel={`${label}: ${name}`}
          isLoading={fileExam.isPending}
          onPress={startFiling}
        />
      }
    >
      {fileExam.isPending && (
        <ProgressBar label={label} ratio={fileExam.progress} className="mt-1" />
      )}
      {characters ? (
        <AppText variant="small" color="caution" numberOfLines={4}>
          {t('workspace.export.missingCharacters', { characters })}
        </AppText>
      ) : null}
    </ListRow>
  );
}
