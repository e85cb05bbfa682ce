import { useState } from 'react';
import { View } from 'react-native';
import { foldText } from '../../domain/common/text';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { ChoiceRow } from '../ChoiceRow';
import { Dialog } from '../Dialog';
import { SearchField } from '../SearchField';

const SEARCH_THRESHOLD = 17;
const MAX_VISIBLE_OPTIONS = 60;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionDialogProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  value?: Value | null;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Lets the user pick one option, with a search field when the list is long. */
export function OptionDialog<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionDialogProps<Value>) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const foldedSearch = foldText(searchText.trim());
  const matches = options.filter(({ label, description = '' }) =>
    foldText(`${label} ${description}`).includes(foldedSearch),
  );
  const hiddenCount = matches.length - MAX_VISIBLE_OPTIONS;

  return (
    <Dialog title={title} onClose={onClose}>
      {options.length > SEARCH_THRESHOLD && (
        <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      )}
      <View role="radiogroup" aria-label={title}>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map(option => (
          <ChoiceRow
            key={String(option.value)}
            kind="radio"
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
      {matches.length === 0 && <AppText color="muted">{t('common.noMatches')}</AppText>}
      {hiddenCount > 0 && (
        <AppText variant="small" color="muted">
          {t('common.moreMatches', { count: hiddenCount })}
        </AppText>
      )}
    </Dialog>
  );
}
