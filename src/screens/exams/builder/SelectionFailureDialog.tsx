import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { MAX_EXAM_QUESTION_COUNT, type SelectionRule } from '../../../domain/exam/records';
import type { SelectionFailure } from '../../../domain/exam/selectQuestions';
import type { LearningOutcome } from '../../../domain/outcomes/records';
import { useLocale } from '../../../hooks/useLocale';
import { describeRule } from './describeRule';

interface SelectionFailureDialogProps {
  failure: SelectionFailure;
  rules: SelectionRule[];
  outcomes: LearningOutcome[];
  onClose(): void;
}

export function SelectionFailureDialog({
  failure,
  rules,
  outcomes,
  onClose,
}: SelectionFailureDialogProps) {
  const { t } = useLocale();
  const shortages = failure.cause === 'shortage' ? failure.shortages : [];
  return (
    <Dialog
      title={t(`exams.failures.${failure.cause}.title`)}
      onClose={onClose}
      actions={
        <Button className="grow" label={t('common.unsaved.keepEditing')} onPress={onClose} />
      }
    >
      {shortages.map(({ indexes, requestedCount, availableCount }) => (
        <Notice
          key={indexes[0]}
          tone="bad"
          title={indexes.map(index => describeRule(rules[index], outcomes, t)).join('\n')}
          message={t('exams.failures.shortage.counts', {
            count: indexes.length,
            requestedCount,
            availableCount,
            missingCount: requestedCount - availableCount,
          })}
        />
      ))}
      <AppText color="muted">
        {t(`exams.failures.${failure.cause}.advice`, { limit: MAX_EXAM_QUESTION_COUNT })}
      </AppText>
    </Dialog>
  );
}
