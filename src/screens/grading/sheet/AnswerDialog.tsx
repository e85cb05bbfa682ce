import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { RichText } from '../../../components/RichText';
import { useLocale } from '../../../hooks/useLocale';
import { describeKey } from '../../../i18n/formatAnswers';
import { MarkButtons } from '../marking/MarkButtons';
import { type AnswerProps, BubbleEditor, NoAnswerChip } from './BubbleEditor';
import { listSheetItems } from './editableSheet';
import { WrittenAnswerCrop } from './SheetCrop';

function WrittenAnswerEditor({ sheet, answerIndex }: AnswerProps) {
  const { t } = useLocale();
  const answer = sheet.result.answers[answerIndex];
  const item = sheet.score.answers.at(answerIndex)?.entry.item;
  return (
    <>
      <WrittenAnswerCrop pictures={sheet.pictures} answerIndex={answerIndex} />
      {item ? (
        <MarkButtons
          label={t('grading.question', { number: answerIndex + 1 })}
          maxPoints={item.points}
          awardedPoints={answer.kind === 'written' ? answer.awardedPoints : null}
          onChange={awardedPoints =>
            sheet.applyEdit({ kind: 'written', answerIndex, awardedPoints })
          }
        />
      ) : (
        <Notice tone="caution" message={t('grading.answer.bookletFirst')} />
      )}
    </>
  );
}

export function AnswerDialog({ sheet, answerIndex, onClose }: AnswerProps & { onClose(): void }) {
  const { t } = useLocale();
  const entry = sheet.score.answers.at(answerIndex)?.entry;
  const isWritten = listSheetItems(sheet)[answerIndex].optionCount === 0;
  return (
    <Dialog
      title={t('grading.question', { number: answerIndex + 1 })}
      onClose={onClose}
      actions={<Button className="grow" label={t('common.done')} onPress={onClose} />}
    >
      {entry?.item.stem ? <RichText markup={entry.item.stem} /> : null}
      {entry && (
        <AppText variant="question" color="good">
          {describeKey(entry, t)}
        </AppText>
      )}
      {isWritten ? (
        <WrittenAnswerEditor sheet={sheet} answerIndex={answerIndex} />
      ) : (
        <>
          <BubbleEditor sheet={sheet} answerIndex={answerIndex} />
          <View className="-mt-2 flex-row pl-[70px]">
            <NoAnswerChip sheet={sheet} answerIndex={answerIndex} />
          </View>
        </>
      )}
    </Dialog>
  );
}
