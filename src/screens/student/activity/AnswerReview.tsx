import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { TypesetView } from '../../../components/TypesetView';
import type { Prompt } from '../../../contract/liveSchemas';
import { isAnswered, isOptionOrder } from '../../../domain/live/answerRules';
import type { Answer } from '../../../domain/live/records';
import { useLocale } from '../../../hooks/useLocale';
import type { AnswerInputProps } from './answerInputProps';

type GivenAnswerProps = Pick<AnswerInputProps, 'prompt' | 'answer' | 'pictureUris'>;

function GivenAnswer({ prompt, answer, pictureUris }: GivenAnswerProps) {
  const { t } = useLocale();
  if (!isAnswered(answer)) {
    return (
      <AppText variant="smallStrong" color="caution">
        {t('student.review.notAnswered')}
      </AppText>
    );
  }
  if (typeof answer === 'number') {
    return <TypesetView text={prompt.options[answer].text} pictureUris={pictureUris} />;
  }
  const text = isOptionOrder(answer)
    ? answer.map((option, index) => `${index + 1}. ${prompt.options[option].label}`).join('\n')
    : [answer].flat().filter(isAnswered).join(', ');
  return <AppText variant="question">{text}</AppText>;
}

interface AnswerReviewProps {
  prompts: readonly Prompt[];
  answers: readonly Answer[];
  pictureUris: Record<string, string>;
  onOpenItem(itemIndex: number): void;
}

export function AnswerReview({ prompts, answers, pictureUris, onOpenItem }: AnswerReviewProps) {
  const { t } = useLocale();
  const skippedCount = answers.filter(answer => !isAnswered(answer)).length;
  return (
    <>
      {skippedCount > 0 && (
        <Notice tone="caution" message={t('student.review.skipped', { count: skippedCount })} />
      )}
      <RowGroup>
        {prompts.map((prompt, index) => (
          <ListRow
            key={index}
            variant="flat"
            title={t('classroom.questionNumber', { number: index + 1 })}
            onPress={() => onOpenItem(index)}
          >
            <TypesetView
              text={prompt.stem.text.filter(block => block.kind !== 'picture')}
              fontSize={14}
              color="muted"
            />
            <GivenAnswer prompt={prompt} answer={answers[index]} pictureUris={pictureUris} />
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
