import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { parseIsoDate, toIsoDate } from '../../domain/common/time';
import { useLocale } from '../../hooks/useLocale';
import { formatDay } from '../../i18n/formatDates';
import type { DatePickerProps } from '../types';

export function DatePicker({ label, value, onChange }: DatePickerProps) {
  const { t, language } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${formatDay(value, language)}`}
        onPress={() => setIsOpen(true)}
        style={StyleSheet.absoluteFill}
      />
      <DateTimePickerModal
        isVisible={isOpen}
        mode="date"
        date={parseIsoDate(value)}
        locale={language}
        confirmTextIOS={t('common.done')}
        cancelTextIOS={t('common.cancel')}
        onCancel={() => setIsOpen(false)}
        onConfirm={date => {
          setIsOpen(false);
          onChange(toIsoDate(date.getTime()));
        }}
      />
    </>
  );
}
