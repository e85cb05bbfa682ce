import type { TFunction } from 'i18next';
import type { SelectOption } from '../../components/OptionDialog';
import type { TableColumn } from '../../domain/rosterFormats/detectColumns';

const SHOWN_SAMPLE_COUNT = 3;
const MAX_DESCRIPTION_LENGTH = 80;

export function toColumnOption(column: TableColumn, t: TFunction): SelectOption<number | null> {
  const samples = column.samples.slice(0, SHOWN_SAMPLE_COUNT).join(' · ');
  return {
    value: column.index,
    label: column.heading || t('roster.columns.unnamed', { number: column.index + 1 }),
    description: samples.slice(0, MAX_DESCRIPTION_LENGTH),
  };
}
