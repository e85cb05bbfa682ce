import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Notice } from '../../../components/Notice';
import type { ImportCandidate, SkippedQuestion } from '../../../domain/bankFormats/importPreview';
import { useLocale } from '../../../hooks/useLocale';
import { QuestionContentView } from '../QuestionContentView';

interface CandidateRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle(): void;
}

export function CandidateRow({ candidate, isSelected, onToggle }: CandidateRowProps) {
  const { t } = useLocale();
  const { position, content, topic, week, duplicateOf, warnings } = candidate;
  const details = [
    t(`questions.types.${content.type}`),
    topic,
    week && t('common.week', { week }),
    content.keepOptionOrder && t('imports.preview.keepsOrder'),
  ];
  const notes = [
    ...(duplicateOf ? [t(`imports.duplicates.${duplicateOf}`)] : []),
    ...warnings.map(warning => t(`imports.warnings.${warning}`)),
  ];
  return (
    <Card isPadded={false} className="gap-2 px-4 pb-4 pt-2">
      <ChoiceRow
        kind="checkbox"
        label={t('imports.preview.position', { position })}
        description={details.filter(Boolean).join(' · ')}
        isChecked={isSelected}
        onPress={onToggle}
      />
      {notes.length > 0 && <Notice tone="caution" message={notes.join('\n')} />}
      <QuestionContentView content={content} />
    </Card>
  );
}

export function SkippedRow({
  skipped: { position, reason, excerpt },
}: {
  skipped: SkippedQuestion;
}) {
  const { t } = useLocale();
  return (
    <Card className="gap-1">
      <AppText variant="bodyStrong">{t('imports.preview.position', { position })}</AppText>
      {excerpt !== '' && (
        <AppText variant="question" numberOfLines={2}>
          {excerpt}
        </AppText>
      )}
      <AppText variant="smallStrong" color="bad">
        {t(`imports.reasons.${reason}`)}
      </AppText>
    </Card>
  );
}
