import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { SearchField } from '../../components/SearchField';
import { FilterChip } from '../../components/SelectChip';
import { listTopics, type QuestionBank, type QuestionFilter } from '../../domain/bank/questionBank';
import { useLocale } from '../../hooks/useLocale';
import { listDifficultyOptions, listTypeOptions, listWeekOptions } from './selectOptions';

interface QuestionFilterBarProps {
  bank: QuestionBank;
  filter: QuestionFilter;
  onChange(filter: QuestionFilter): void;
}

export function QuestionFilterBar({ bank, filter, onChange }: QuestionFilterBarProps) {
  const { t } = useLocale();
  const topics = useMemo(() => listTopics(bank.questions), [bank.questions]);
  return (
    <View className="gap-1.5">
      <SearchField
        label={t('bank.search', { count: bank.questions.length })}
        value={filter.searchText}
        onChangeText={searchText => onChange({ ...filter, searchText })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
      >
        <View className="flex-row gap-2 px-4">
          <FilterChip
            label={t('questions.fields.topic')}
            options={topics.map(topic => ({
              value: topic,
              label: topic || t('questions.noTopic'),
            }))}
            value={filter.topic}
            onChange={topic => onChange({ ...filter, topic })}
          />
          <FilterChip
            label={t('questions.fields.week')}
            options={listWeekOptions(t, bank.course.weekCount)}
            value={filter.week}
            onChange={week => onChange({ ...filter, week })}
          />
          <FilterChip
            label={t('questions.fields.outcome')}
            options={bank.outcomes.map(({ id, code, text }) => ({
              value: id,
              label: code,
              description: text,
            }))}
            value={filter.outcomeId}
            onChange={outcomeId => onChange({ ...filter, outcomeId })}
          />
          <FilterChip
            label={t('questions.fields.difficulty')}
            options={listDifficultyOptions(t)}
            value={filter.difficulty}
            onChange={difficulty => onChange({ ...filter, difficulty })}
          />
          <FilterChip
            label={t('questions.fields.type')}
            options={listTypeOptions(t)}
            value={filter.type}
            onChange={type => onChange({ ...filter, type })}
          />
        </View>
      </ScrollView>
    </View>
  );
}
