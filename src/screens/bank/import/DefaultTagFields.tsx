import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { SelectField } from '../../../components/SelectField';
import type { QuestionBank } from '../../../domain/bank/questionBank';
import type { QuestionTags } from '../../../domain/bank/records';
import { listOutcomeCodes } from '../../../domain/outcomes/listOutcomeCodes';
import { useLocale } from '../../../hooks/useLocale';
import { listWeekOptions } from '../selectOptions';
import { OutcomesField, TopicField } from '../TagFields';

interface DefaultTagFieldsProps {
  bank: QuestionBank;
  value: QuestionTags;
  onChange(tags: QuestionTags): void;
}

/** The tags for the questions to which the source gives none. */
export function DefaultTagFields({ bank, value, onChange }: DefaultTagFieldsProps) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('imports.tags.title');
  const outcomes =
    listOutcomeCodes(value.outcomeIds, bank.outcomes).join(', ') || t('imports.tags.noOutcome');
  const summary = [value.topic, t('common.week', { week: value.week }), outcomes].filter(Boolean);
  return (
    <>
      <ListRow
        icon={Tag}
        title={title}
        subtitle={summary.join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={title}
          onClose={() => setIsOpen(false)}
          actions={
            <Button className="grow" label={t('common.done')} onPress={() => setIsOpen(false)} />
          }
        >
          <AppText color="muted">{t('imports.tags.hint')}</AppText>
          <SelectField
            label={t('questions.fields.week')}
            options={listWeekOptions(t, bank.course.weekCount)}
            value={value.week}
            onChange={week => onChange({ ...value, week })}
          />
          <OutcomesField
            bank={bank}
            value={value.outcomeIds}
            onChange={outcomeIds => onChange({ ...value, outcomeIds })}
          />
          <TopicField
            bank={bank}
            value={value.topic}
            onChangeText={topic => onChange({ ...value, topic })}
          />
        </Dialog>
      )}
    </>
  );
}
