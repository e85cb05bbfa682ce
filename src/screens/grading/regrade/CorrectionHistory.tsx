import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { Tag } from '../../../components/Tag';
import { applyKeyChange } from '../../../domain/grading/answerKey';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import type { KeyQuestion } from '../../../domain/grading/listKeyQuestions';
import { useLocale } from '../../../hooks/useLocale';
import { describeKey } from '../../../i18n/formatAnswers';
import { formatDayAndTime } from '../../../i18n/formatDates';
import { describeQuestion } from './describeQuestion';
import { RegradeDialog } from './RegradeDialog';

export function CorrectionHistory({
  gradedExam,
  questions,
}: {
  gradedExam: GradedExam;
  questions: KeyQuestion[];
}) {
  const { t, language } = useLocale();
  const [undoTarget, setUndoTarget] = useState<{ id: string; title: string } | null>(null);
  const rows = gradedExam.corrections
    .flatMap(correction => {
      const question = questions.find(({ entry }) => entry.item.id === correction.itemId);
      if (!question) return [];
      const { entry } = question;
      const keyText = describeKey(
        { ...entry, ...applyKeyChange(entry.item, entry.itemIndex, correction.change) },
        t,
      );
      return [{ ...correction, title: `${describeQuestion(question, t)} · ${keyText}` }];
    })
    .sort((first, second) => second.createdAt - first.createdAt);
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('grading.regrade.corrections')} />
      <RowGroup>
        {rows.map(({ id, title, createdAt, undoneAt }) => (
          <ListRow
            key={id}
            variant="flat"
            title={title}
            subtitle={formatDayAndTime(createdAt, language)}
            trailing={
              undoneAt === null ? (
                <Button
                  variant="outline"
                  size="compact"
                  label={t('grading.regrade.undo')}
                  accessibilityLabel={`${t('grading.regrade.undo')}: ${title}`}
                  onPress={() => setUndoTarget({ id, title })}
                />
              ) : (
                <Tag label={t('grading.regrade.undone')} />
              )
            }
          />
        ))}
      </RowGroup>
      {undoTarget && (
        <RegradeDialog
          title={t('grading.regrade.undoTitle')}
          gradedExam={gradedExam}
          request={{ kind: 'undo', correctionId: undoTarget.id }}
          onClose={() => setUndoTarget(null)}
        >
          <AppText>{undoTarget.title}</AppText>
        </RegradeDialog>
      )}
    </>
  );
}
