import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RatioBar } from '../../../components/BarChart/RatioBar';
import { Card } from '../../../components/Card';
import { PageScroll } from '../../../components/PageScroll';
import { RichText } from '../../../components/RichText';
import type { QuizOutcome } from '../../../domain/live/activityOutcome';
import type { QuestionOutcome } from '../../../domain/live/aggregateAnswers';
import type { ActivityItem } from '../../../domain/live/records';
import { useLocale } from '../../../hooks/useLocale';
import { formatPercent } from '../../../i18n/formatNumbers';
import { AnswerLine, KeyLine } from '../AnswerLine';

/** A question that fewer than this share of the class got right is marked. */
const LOW_SHARE = 0.5;

export function QuestionOutcomes({ quiz, items }: { quiz: QuizOutcome; items: ActivityItem[] }) {
  const { t, language } = useLocale();
  const responseCount = quiz.rankedEntries.length;

  function renderQuestion({ correctCount, commonestWrong }: QuestionOutcome, index: number) {
    const label = t('classroom.questionNumber', { number: index + 1 });
    const share = correctCount / responseCount;
    return (
      <Card key={index} role="group" aria-label={label} className="gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="label" headingLevel={2}>
            {label}
          </AppText>
          {responseCount > 0 && (
            <AppText variant="label">
              {t('live.results.shareRight', { percent: formatPercent(share, language) })}
            </AppText>
          )}
        </View>
        {responseCount > 0 && (
          <RatioBar ratio={share} color={share < LOW_SHARE ? 'caution' : 'good'} />
        )}
        <RichText markup={items[index].stem} className="my-1" />
        <KeyLine item={items[index]} />
        {commonestWrong && (
          <AnswerLine
            tone="bad"
            item={items[index]}
            value={commonestWrong.value}
            label={t('live.results.wrongAnswer', {
              answer: t('live.results.commonestWrong'),
              count: commonestWrong.count,
            })}
          />
        )}
      </Card>
    );
  }

  return <PageScroll>{quiz.questions.map(renderQuestion)}</PageScroll>;
}
