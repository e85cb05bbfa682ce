import Library from 'lucide-react-native/icons/library';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { RichText } from '../../../components/RichText';
import { SectionHeading } from '../../../components/SectionHeading';
import { Tag } from '../../../components/Tag';
import type { QuestionContent } from '../../../domain/bank/records';
import { sumPoints } from '../../../domain/exam/items';
import {
  fromItemFormValues,
  shuffleOptions,
  toItemFormValues,
} from '../../../domain/live/activityForm';
import { MAX_ITEM_COUNT } from '../../../domain/live/limits';
import { useQuestionBank } from '../../../hooks/queries/bank';
import { useLocale } from '../../../hooks/useLocale';
import { describePoints } from '../../../i18n/describeExam';
import { QuestionPicker } from '../../bank/QuestionPicker';
import { KeyLine } from '../AnswerLine';
import type { ActivityControl } from './activityControl';
import { ItemCard } from './ItemCard';
import { QuizQuestionModal } from './QuizQuestionModal';
import { useConfirmRemoval } from './useConfirmRemoval';

/** A quiz's questions. They are copies, so editing one leaves the bank as it is. */
export function QuizItems({ control, courseId }: { control: ActivityControl; courseId: string }) {
  const { t, language } = useLocale();
  const { fields, append, update, move, remove } = useFieldArray({ control, name: 'items' });
  const { isSubmitted } = useFormState({ control });
  const bank = useQuestionBank(courseId).data;
  const confirmRemoval = useConfirmRemoval(remove);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Equal to the number of items while a new question is written.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const items = fields.map(fromItemFormValues);
  const isFull = items.length >= MAX_ITEM_COUNT;

  const appendQuestions = (questions: QuestionContent[]) =>
    append(questions.map(toItemFormValues), { shouldFocus: false });

  return (
    <>
      <SectionHeading
        title={t('live.results.views.questions')}
        trailing={
          items.length > 0 && (
            <Tag tone="surface" label={describePoints(sumPoints(items), t, language)} />
          )
        }
      />
      {items.map((item, index) => (
        <ItemCard
          key={fields[index].id}
          index={index}
          itemCount={items.length}
          onMove={move}
          onRemove={() => confirmRemoval(index)}
          extraAction={
            <IconButton
              icon={Pencil}
              label={t('live.editor.editQuestion', { number: index + 1 })}
              onPress={() => setEditedIndex(index)}
            />
          }
        >
          <RichText markup={item.stem} />
          <KeyLine item={item} />
          <AppText variant="small" color="muted">
            {describePoints(item.points, t, language)}
          </AppText>
        </ItemCard>
      ))}
      {isSubmitted && items.length === 0 && <FieldError message={t('live.editor.noQuestions')} />}
      <View className="flex-row flex-wrap gap-3">
        <Button
          icon={Library}
          className="grow"
          label={t('live.editor.fromBank')}
          isDisabled={isFull}
          onPress={() => setIsPickerOpen(true)}
        />
        <Button
          variant="outline"
          icon={Pencil}
          className="grow"
          label={t('live.editor.writeQuestion')}
          isDisabled={isFull}
          onPress={() => setEditedIndex(items.length)}
        />
      </View>
      {isPickerOpen && (
        <QuestionPicker
          courseId={courseId}
          maxCount={MAX_ITEM_COUNT - items.length}
          onPick={questions =>
            appendQuestions(questions.map(question => shuffleOptions(question, Math.random)))
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {editedIndex !== null && bank && (
        <QuizQuestionModal
          bank={bank}
          title={t('classroom.questionNumber', { number: editedIndex + 1 })}
          item={items.at(editedIndex)}
          onSave={question =>
            editedIndex < items.length
              ? update(editedIndex, toItemFormValues(question))
              : appendQuestions([question])
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
