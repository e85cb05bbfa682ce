import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useLocale();
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
