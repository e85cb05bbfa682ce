import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from '../IconButton';

interface StepperProps {
  /** For screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

/** An integer that can be stepped or typed. A typed value is clamped to `min` and `max`. */
export function Stepper({ label, value, min, max, step = 1, onChange }: StepperProps) {
  const { t } = useLocale();
  // Holds text that is not a valid value yet, such as an empty field.
  const [partialText, setPartialText] = useState<string | null>(null);

  function commitValue(updated: number) {
    setPartialText(null);
    onChange(Math.min(max, Math.max(min, updated)));
  }

  function handleChangeText(text: string) {
    const digits = text.replace(/\D/g, '');
    if (digits === '' || Number(digits) < min) setPartialText(digits);
    else commitValue(Number(digits));
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon={Minus}
        variant="raised"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => commitValue(value - step)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        value={partialText ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setPartialText(null)}
        textAlign="center"
        className="h-11 w-12 rounded-lg p-0 font-display text-[18px] text-ink web:text-center"
      />
      <IconButton
        icon={Plus}
        variant="raised"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => commitValue(value + step)}
      />
    </View>
  );
}
