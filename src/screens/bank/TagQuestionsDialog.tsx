import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { SelectField } from '../../components/SelectField';
import { collapseWhitespace } from '../../domain/common/text';
import { useTagQuestions } from '../../hooks/queries/bank';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import type { SelectionDialogProps } from './SelectionBar';
import { listWeekOptions } from './selectOptions';
import { OutcomesField, TopicField } from './TagFields';

export function TagQuestionsDialog({ bank, questions, onFinish, onClose }: SelectionDialogProps) {
  const { t } = useLocale();
  const { showSuccess } = useFeedback();
  const tagQuestions = useTagQuestions();
  const [topic, setTopic] = useState('');
  const [week, setWeek] = useState<number | null>(null);
  const [outcomeIds, setOutcomeIds] = useState<string[]>([]);

  const count = questions.length;
  const changes = {
    ...(topic.trim() !== '' && { topic: collapseWhitespace(topic) }),
    ...(week !== null && { week }),
    ...(outcomeIds.length > 0 && { outcomeIds }),
  };
  const hasChanges = Object.keys(changes).length > 0;

  function handleTagged() {
    showSuccess(t('bank.tag.done', { count }));
    onFinish();
  }

  return (
    <Dialog
      title={t('bank.tag.title', { count })}
      onClose={onClose}
      hasUnsavedChanges={hasChanges}
      actions={
        <Button
          className="grow"
          label={t('common.save')}
          isDisabled={!hasChanges}
          isLoading={tagQuestions.isPending}
          onPress={() => tagQuestions.mutate({ questions, changes }, { onSuccess: handleTagged })}
        />
      }
    >
      <TopicField
        bank={bank}
        placeholder={t('bank.tag.unchanged')}
        value={topic}
        onChangeText={setTopic}
      />
      <SelectField<number | null>
        label={t('questions.fields.week')}
        options={[
          { value: null, label: t('bank.tag.unchanged') },
          ...listWeekOptions(t, bank.course.weekCount),
        ]}
        value={week}
        onChange={setWeek}
      />
      <OutcomesField
        bank={bank}
        hint={t('bank.tag.outcomesHint')}
        value={outcomeIds}
        onChange={setOutcomeIds}
      />
    </Dialog>
  );
}
