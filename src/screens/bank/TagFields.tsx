import { useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Field } from '../../components/Field';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { listTopics, type QuestionBank, suggestTopics } from '../../domain/bank/questionBank';
import { MAX_TOPIC_LENGTH } from '../../domain/bank/questionRules';
import { toggleItem } from '../../domain/common/collections';
import { useLocale } from '../../hooks/useLocale';

const MAX_SUGGESTION_COUNT = 6;

interface TopicFieldProps extends Omit<TextFieldProps, 'label'> {
  bank: QuestionBank;
  value: string;
  onChangeText(topic: string): void;
}

export function TopicField({ bank, ...fieldProps }: TopicFieldProps) {
  const { t } = useLocale();
  const topics = useMemo(() => listTopics(bank.questions), [bank.questions]);
  const suggestions = suggestTopics(topics, fieldProps.value).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View>
      <TextField label={t('questions.fields.topic')} maxLength={MAX_TOPIC_LENGTH} {...fieldProps} />
      {suggestions.length > 0 && (
        <View
          role="group"
          aria-label={t('bank.editor.suggestedTopics')}
          className="mt-1 flex-row flex-wrap gap-x-2"
        >
          {suggestions.map(topic => (
            <Chip key={topic} label={topic} onPress={() => fieldProps.onChangeText(topic)} />
          ))}
        </View>
      )}
    </View>
  );
}

interface OutcomesFieldProps {
  bank: QuestionBank;
  hint?: string;
  value: string[];
  onChange(outcomeIds: string[]): void;
}

export function OutcomesField({ bank, hint, value, onChange }: OutcomesFieldProps) {
  const { t } = useLocale();
  const label = t('bank.editor.outcomes');
  if (bank.outcomes.length === 0) return <Field label={label} hint={t('bank.editor.noOutcomes')} />;
  return (
    <Field label={label} hint={hint}>
      <Card role="group" aria-label={label} isPadded={false} className="px-3 py-1">
        {bank.outcomes.map(({ id, code, text }) => (
          <ChoiceRow
            key={id}
            kind="checkbox"
            label={code}
            description={text}
            isChecked={value.includes(id)}
            onPress={() => onChange(toggleItem(value, id))}
          />
        ))}
      </Card>
    </Field>
  );
}
