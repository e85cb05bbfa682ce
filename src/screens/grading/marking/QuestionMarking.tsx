import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PageColumn } from '../../../components/PageColumn';
import { PageList } from '../../../components/PageList';
import { RichText } from '../../../components/RichText';
import type { WrittenAnswer, WrittenQuestion } from '../../../domain/grading/writtenAnswers';
import { useLocale } from '../../../hooks/useLocale';
import { formatPoints } from '../../../i18n/formatNumbers';
import { WrittenAnswerCard } from './WrittenAnswerCard';

const getResultId = (answer: WrittenAnswer) => answer.gradedResult.result.id;

/** Every student's answer to one question, under its pinned model answer. */
export function QuestionMarking({
  question: { item, answers },
  header,
}: {
  question: WrittenQuestion;
  header: ReactNode;
}) {
  const { t, language } = useLocale();
  // Unmarked answers come first, and keep their index once they are marked.
  const [initiallyMarkedIds] = useState(
    () => new Set(answers.filter(answer => answer.awardedPoints !== null).map(getResultId)),
  );
  const getSortKey = (answer: WrittenAnswer) => Number(initiallyMarkedIds.has(getResultId(answer)));
  const pointTexts = answers.map(({ maxPoints }) => formatPoints(maxPoints, language));

  return (
    <>
      <PageColumn className="pb-1 pt-3">
        <View className="rounded-xl border border-good bg-good-tint px-4 py-2">
          <AppText variant="captionStrong" color="good">
            {t('grading.marking.modelAnswer', { points: [...new Set(pointTexts)].join(' / ') })}
          </AppText>
          <AppText variant="question" numberOfLines={4}>
            {item.acceptedAnswers.join('  ·  ') || t('grading.marking.noModelAnswer')}
          </AppText>
        </View>
      </PageColumn>
      <PageList
        items={[...answers].sort((first, second) => getSortKey(first) - getSortKey(second))}
        getKey={getResultId}
        renderItem={answer => <WrittenAnswerCard answer={answer} />}
        header={
          <>
            {header}
            {item.stem !== '' && (
              <Card variant="feature">
                <RichText markup={item.stem} />
              </Card>
            )}
          </>
        }
      />
    </>
  );
}
