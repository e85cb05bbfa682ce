import { View } from 'react-native';
import { SelectField } from '../../components/SelectField';
import { listColumns } from '../../domain/rosterFormats/detectColumns';
import { useLocale } from '../../hooks/useLocale';
import { toColumnOption } from './toColumnOption';
import type { RosterDraft } from './useRosterDraft';

const COLUMN_KEYS = ['numberIndex', 'nameIndex', 'surnameIndex'] as const;

/** Shows which sheet and columns are read, and lets the user correct them. */
export function ColumnFields({ draft }: { draft: RosterDraft }) {
  const { t } = useLocale();
  if (!draft.preview) return null;
  const { sheets, sheet, columns } = draft.preview;
  const options = listColumns(sheet).map(column => toColumnOption(column, t));
  if (options.length < 2 && sheets.length < 2) return null;
  const surnameOptions = [{ value: null, label: t('roster.columns.noSurname') }, ...options];

  return (
    <View className="flex-row flex-wrap items-end gap-3">
      {sheets.length > 1 && (
        <SelectField
          className="w-full"
          label={t('roster.columns.sheet')}
          hint={t('roster.columns.sheetHint', { total: sheets.length })}
          options={sheets.map(({ name }, value) => ({ value, label: name }))}
          value={draft.sheetIndex}
          onChange={draft.selectSheet}
        />
      )}
      {COLUMN_KEYS.slice(0, options.length).map(key => (
        <SelectField
          key={key}
          className="grow basis-[140px]"
          label={t(`roster.columns.${key}`)}
          options={key === 'surnameIndex' ? surnameOptions : options}
          value={columns[key]}
          onChange={index => draft.selectColumns({ ...columns, [key]: index })}
        />
      ))}
    </View>
  );
}
