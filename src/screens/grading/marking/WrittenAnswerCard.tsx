import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { WrittenAnswer } from '../../../domain/grading/writtenAnswers';
import { useEditResult, useSheetPictures } from '../../../hooks/queries/grading';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useLocale } from '../../../hooks/useLocale';
import { describeResult } from '../sheet/describeResult';
import { WrittenAnswerCrop } from '../sheet/SheetCrop';
import { MarkButtons } from './MarkButtons';

export function WrittenAnswerCard({ answer }: { answer: WrittenAnswer }) {
  const { t } = useLocale();
  const isWide = useIsWideLayout();
  const editResult = useEditResult();
  const { gradedResult, answerIndex } = answer;
  const { id: resultId, pages } = gradedResult.result;
  const { data: pictures } = useSheetPictures(
    pages.filter(page => page.answerIndexes.includes(answerIndex)),
  );
  const { title } = describeResult(gradedResult, t);

  return (
    <Card className={isWide ? 'flex-row items-center gap-6' : 'gap-3'}>
      <View className={isWide ? 'flex-1 gap-2' : 'gap-2'}>
        <AppText variant="smallStrong" color="muted" numberOfLines={1}>
          {pictures?.length === 0 ? `${title} · ${t('grading.marking.noPicture')}` : title}
        </AppText>
        <WrittenAnswerCrop pictures={pictures ?? []} answerIndex={answerIndex} />
      </View>
      <View className={isWide ? 'w-[340px]' : 'w-full'}>
        <MarkButtons
          // Rows are recycled, and an open dialog must not pass to another student.
          key={resultId}
          label={title}
          maxPoints={answer.maxPoints}
          awardedPoints={answer.awardedPoints}
          onChange={awardedPoints =>
            editResult({ resultId, edit: { kind: 'written', answerIndex, awardedPoints } })
          }
        />
      </View>
    </Card>
  );
}
