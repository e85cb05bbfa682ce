import UserRound from 'lucide-react-native/icons/user-round';
import { type ComponentType, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { TypesetView } from '../../../components/TypesetView';
import type { Admission } from '../../../contract/classroom';
import type { Prompt } from '../../../contract/liveSchemas';
import type { RosterEntry } from '../../../domain/course/roster';
import type { Answer, ItemType } from '../../../domain/live/records';
import {
  usePromptPictures,
  useStoredDraft,
  useSubmitResponse,
} from '../../../hooks/queries/studentActivity';
import { useLocale } from '../../../hooks/useLocale';
import type { AnswerDraft } from '../../../services/student/answerDraft';
import { RefusalNotice } from '../RefusalNotice';
import { StudentPage } from '../StudentPage';
import type { AnswerInputProps } from './answerInputProps';
import { AnswerReview } from './AnswerReview';
import { ChoiceInput } from './ChoiceInput';
import { OrderInput } from './OrderInput';
import { SubmitButton } from './SubmitButton';
import { ShortAnswerInput, WordsInput } from './TextInputs';

const ANSWER_INPUTS: Record<ItemType, ComponentType<AnswerInputProps>> = {
  mc: ChoiceInput,
  tf: ChoiceInput,
  short: ShortAnswerInput,
  words: WordsInput,
  order: OrderInput,
};

function ItemPage(props: AnswerInputProps) {
  const AnswerInput = ANSWER_INPUTS[props.prompt.type];
  return (
    <>
      <Card isPadded={false} className="mb-1 p-5">
        <TypesetView text={props.prompt.stem.text} pictureUris={props.pictureUris} fontSize={19} />
      </Card>
      <AnswerInput {...props} />
    </>
  );
}

function ProgressHeader({ pageIndex, itemCount }: { pageIndex: number; itemCount: number }) {
  const { t } = useLocale();
  const label =
    pageIndex < itemCount
      ? t('classroom.questionOf', { number: pageIndex + 1, total: itemCount })
      : t('student.review.title');
  return (
    <View className="gap-2">
      <AppText variant="smallStrong" headingLevel={2} aria-live="polite">
        {label}
      </AppText>
      <ProgressBar label={label} ratio={(pageIndex + 1) / (itemCount + 1)} />
    </View>
  );
}

interface AnswerPagesProps {
  admission: Admission;
  identity: RosterEntry;
  prompts: readonly Prompt[];
  draft: AnswerDraft;
  onEditIdentity(): void;
}

/** One item on each page, and then the review. */
export function AnswerPages({ admission, identity, prompts, ...props }: AnswerPagesProps) {
  const { t } = useLocale();
  const [draft, setDraft] = useStoredDraft(props.draft);
  const [isDragging, setIsDragging] = useState(false);
  const [returnsToReview, setReturnsToReview] = useState(false);
  const pictureUris = usePromptPictures(admission, prompts);
  const submitResponse = useSubmitResponse(admission);
  const { answers, pageIndex } = draft;
  const prompt = prompts.at(pageIndex);
  const nextIndex = returnsToReview ? prompts.length : pageIndex + 1;

  function openPage(index: number, isFromReview = false) {
    setDraft({ ...draft, pageIndex: index });
    setReturnsToReview(isFromReview);
  }
  const setAnswer = (answer: Answer) =>
    setDraft({
      ...draft,
      answers: answers.map((other, index) => (index === pageIndex ? answer : other)),
    });

  const footer = (
    <View className="gap-3">
      <RefusalNotice error={submitResponse.error} />
      <View className="flex-row gap-3">
        {pageIndex > 0 && (
          <Button
            variant="outline"
            className="min-w-28"
            label={t('student.answer.previous')}
            isDisabled={submitResponse.isPending}
            onPress={() => openPage(pageIndex - 1)}
          />
        )}
        {prompt ? (
          <Button
            className="flex-1"
            label={t(nextIndex === prompts.length ? 'student.review.open' : 'common.next')}
            onPress={() => openPage(nextIndex)}
          />
        ) : (
          <SubmitButton
            isSubmitting={submitResponse.isPending}
            onPress={() => submitResponse.mutate(draft)}
          />
        )}
      </View>
    </View>
  );

  return (
    <StudentPage
      title={admission.title}
      scrollKey={pageIndex}
      isScrollEnabled={!isDragging}
      header={<ProgressHeader pageIndex={pageIndex} itemCount={prompts.length} />}
      footer={footer}
    >
      {prompt ? (
        <ItemPage
          prompt={prompt}
          answer={answers[pageIndex]}
          pictureUris={pictureUris}
          onChange={setAnswer}
          onDraggingChange={setIsDragging}
        />
      ) : (
        <>
          <ListRow
            icon={UserRound}
            title={identity.name}
            subtitle={identity.number}
            onPress={props.onEditIdentity}
          />
          <AnswerReview
            prompts={prompts}
            answers={answers}
            pictureUris={pictureUris}
            onOpenItem={index => openPage(index, true)}
          />
        </>
      )}
    </StudentPage>
  );
}
