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

/** Slightly taller than a sheet's write-in box. */
const CROP_ASPECT_RATIO = 4.75;

export function WrittenAnswerCard({ answer }: { answer: WrittenAnswer }) {
  const { t } = useLocale();
  const isWide = useIsWideLayout();
  const editResult = useEditResult();
  const { gradedResult, answerIndex } = answer;
  const { id: resultId, pages } = gradedResult.result;
  const answerPages = pages.filter(page => page.answerIndexes.includes(answerIndex));
  const { data: pictures } = useSheetPictures(answerPages);
  const { title } = describeResult(gradedResult, t);

  return (
    <Card className={isWide ? 'flex-row items-center gap-6' : 'gap-3'}>
      <View className={isWide ? 'flex-1 gap-2' : 'gap-2'}>
        <AppText variant="smallStrong" color="muted" numberOfLines={1}>
          {pictures?.length === 0 ? `${title} · ${t('grading.marking.noPicture')}` : title}
        </AppText>
        {answerPages.length > 0 && (
          // A fixed frame, so that the buttons do not move under a finger when the picture loads.
          <View
            className="w-full max-w-[460px] justify-center"
            style={{ aspectRatio: CROP_ASPECT_RATIO }}
          >
            <WrittenAnswerCrop pictures={pictures ?? []} answerIndex={answerIndex} />
          </View>
        )}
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
