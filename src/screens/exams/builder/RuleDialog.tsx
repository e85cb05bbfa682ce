import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ControlLabel } from '../../../components/ControlLabel';
import { Dialog } from '../../../components/Dialog';
import { SelectField } from '../../../components/SelectField';
import { Stepper } from '../../../components/Stepper';
import { listTopics } from '../../../domain/bank/questionBank';
import { ANY_QUESTION, findMatchingQuestions } from '../../../domain/exam/blueprint';
import { MAX_EXAM_QUESTION_COUNT, type SelectionRule } from '../../../domain/exam/records';
import { useLocale } from '../../../hooks/useLocale';
import type { CoursePool } from '../../../services/exams/loadQuestionPool';
import { listDifficultyOptions, listTypeOptions, listWeekOptions } from '../../bank/selectOptions';

interface RuleDialogProps {
  pool: CoursePool;
  /** Omitted for a new rule. */
  initialRule?: SelectionRule;
  /** Receives null when the rule is removed. */
  onSubmit(rule: SelectionRule | null): void;
  onClose(): void;
}

export function RuleDialog({ pool, initialRule, onSubmit, onClose }: RuleDialogProps) {
  const { t } = useLocale();
  const [rule, setRule] = useState(initialRule ?? { ...ANY_QUESTION, count: 1 });
  const anyOption = { value: null, label: t('exams.rules.any') };
  const topicOptions = listTopics(pool.questions).map(topic => ({
    value: topic,
    label: topic || t('questions.noTopic'),
  }));
  const outcomeOptions = pool.outcomes.map(({ id, code, text }) => ({
    value: id,
    label: code,
    description: text,
  }));

  return (
    <Dialog
      title={t(initialRule ? 'exams.rules.edit' : 'exams.rules.add')}
      onClose={onClose}
      actions={
        <>
          {initialRule && (
            <Button variant="danger" label={t('common.remove')} onPress={() => onSubmit(null)} />
          )}
          <Button className="grow" label={t('common.done')} onPress={() => onSubmit(rule)} />
        </>
      }
    >
      <SelectField
        label={t('questions.fields.topic')}
        options={[anyOption, ...topicOptions]}
        value={rule.topic}
        onChange={topic => setRule({ ...rule, topic })}
      />
      <View className="flex-row gap-3">
        <SelectField
          className="flex-1"
          label={t('questions.fields.week')}
          options={[anyOption, ...listWeekOptions(t, pool.course.weekCount)]}
          value={rule.week}
          onChange={week => setRule({ ...rule, week })}
        />
        <SelectField
          className="flex-1"
          label={t('questions.fields.outcome')}
          options={[anyOption, ...outcomeOptions]}
          value={rule.outcomeId}
          onChange={outcomeId => setRule({ ...rule, outcomeId })}
        />
      </View>
      <View className="flex-row gap-3">
        <SelectField
          className="flex-1"
          label={t('questions.fields.difficulty')}
          options={[anyOption, ...listDifficultyOptions(t)]}
          value={rule.difficulty}
          onChange={difficulty => setRule({ ...rule, difficulty })}
        />
        <SelectField
          className="flex-1"
          label={t('questions.fields.type')}
          options={[anyOption, ...listTypeOptions(t)]}
          value={rule.type}
          onChange={type => setRule({ ...rule, type })}
        />
      </View>
      <View className="mt-1 flex-row items-center gap-3">
        <ControlLabel
          label={t('exams.rules.questions')}
          description={t('exams.rules.available', {
            number: findMatchingQuestions(pool, rule).length,
          })}
        />
        <Stepper
          label={t('exams.rules.questions')}
          value={rule.count}
          min={0}
          max={MAX_EXAM_QUESTION_COUNT}
          onChange={count => setRule({ ...rule, count })}
        />
      </View>
    </Dialog>
  );
}
