import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type Control, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import type { RosterEntry } from '../../domain/course/roster';
import { useLocale } from '../../hooks/useLocale';

interface ManualRosterRowsProps {
  control: Control<{ rows: RosterEntry[] }, unknown, RosterEntry[]>;
}

export function ManualRosterRows({ control }: ManualRosterRowsProps) {
  const { t } = useLocale();
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });
  const appendRow = () => append({ number: '', name: '' });
  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} className="flex-row items-start gap-2">
          <FormTextField
            control={control}
            name={`rows.${index}.number`}
            className="flex-[2]"
            label={t('roster.rows.number', { row: index + 1 })}
            isLabelHidden
            placeholder={t('roster.rows.numberPlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name={`rows.${index}.name`}
            className="flex-[3]"
            label={t('roster.rows.name', { row: index + 1 })}
            isLabelHidden
            placeholder={t('roster.form.name')}
            autoCapitalize="words"
            autoCorrect={false}
            onSubmitEditing={index === fields.length - 1 ? appendRow : undefined}
          />
          <IconButton
            icon={X}
            label={t('roster.rows.remove', { row: index + 1 })}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      <Button variant="outline" icon={Plus} label={t('roster.rows.add')} onPress={appendRow} />
    </>
  );
}
