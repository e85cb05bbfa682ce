import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { ExamItem } from '../../../domain/exam/records';
import { useLocale } from '../../../hooks/useLocale';
import { getBubbleLabels } from '../../../i18n/formatAnswers';
import { MarkButtons } from '../marking/MarkButtons';
import type { AnswerProps } from '../sheet/BubbleEditor';
import { BubbleRow } from '../sheet/BubbleRow';

type TypedAnswerProps = AnswerProps & { item: ExamItem };

function AnswerInput({ sheet, answerIndex, item }: TypedAnswerProps) {
  const { t } = useLocale();
  const answer = sheet.result.answers[answerIndex];
  const label = t('grading.question', { number: answerIndex + 1 });
  if (answer.kind === 'bubbles') {
    const selectedIndex = answer.markedIndexes.at(0) ?? null;
    return (
      <BubbleRow
        label={label}
        bubbleLabels={getBubbleLabels(item, t)}
        selectedIndex={selectedIndex}
        onSelect={index =>
          sheet.applyEdit({
            kind: 'bubbles',
            answerIndex,
            markedIndexes: index === selectedIndex ? [] : [index],
          })
        }
      />
    );
  }
  if (answer.kind === 'missing' || sheet.result.booklet === null) {
    return (
      <AppText variant="small" color="muted">
        {t('grading.answer.bookletFirst')}
      </AppText>
    );
  }
  return (
    <MarkButtons
      key={answerIndex}
      label={label}
      maxPoints={item.points}
      awardedPoints={answer.awardedPoints}
      onChange={awardedPoints => sheet.applyEdit({ kind: 'written', answerIndex, awardedPoints })}
    />
  );
}

export function TypedAnswerRow(props: TypedAnswerProps) {
  return (
    <Card isPadded={false} className="min-h-14 flex-row items-center gap-2 px-3 py-1.5">
      <AppText variant="label" className="min-w-8 text-center">
        {props.answerIndex + 1}
      </AppText>
      <View className="flex-1">
        <AnswerInput {...props} />
      </View>
    </Card>
  );
}
