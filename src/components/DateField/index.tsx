import Calendar from 'lucide-react-native/icons/calendar';
import { View } from 'react-native';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import { formatDay } from '../../i18n/formatDates';
import type { DatePickerProps } from '../../platform/types';
import { AppText } from '../AppText';
import { Field, type FieldProps, getFieldBoxClassName } from '../Field';
import { Icon } from '../Icon';

export function DateField({ value, onChange, ...fieldProps }: FieldProps & DatePickerProps) {
  const { language } = useLocale();
  const { DatePicker } = useAppServices().platform;
  return (
    <Field {...fieldProps}>
      <View className={getFieldBoxClassName(Boolean(fieldProps.error))}>
        <Icon icon={Calendar} />
        <AppText aria-hidden className="shrink">
          {formatDay(value, language)}
        </AppText>
        <DatePicker label={fieldProps.label} value={value} onChange={onChange} />
      </View>
    </Field>
  );
}
