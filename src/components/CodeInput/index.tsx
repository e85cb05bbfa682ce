import type { Ref } from 'react';
import { View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { fontFamilies, usePalette } from '../../theme';
import { FieldError } from '../Field';

const CELL_COUNT = 6;

export type CodeInputHandle = OtpInputRef;

interface CodeInputProps {
  ref?: Ref<CodeInputHandle>;
  label: string;
  characters: 'numeric' | 'alphanumeric';
  /** Called with the code in upper case as soon as the last cell is filled. */
  onComplete(code: string): void;
  error?: string;
  autoFocus?: boolean;
}

export function CodeInput({
  ref,
  label,
  characters,
  onComplete,
  error,
  autoFocus = true,
}: CodeInputProps) {
  const palette = usePalette();
  return (
    <View className="w-full max-w-[400px] gap-2 self-center">
      <OtpInput
        ref={ref}
        numberOfDigits={CELL_COUNT}
        type={characters}
        autoFocus={autoFocus}
        hideStick
        focusColor={palette.action}
        onFilled={code => onComplete(code.toUpperCase())}
        textInputProps={{ 'aria-label': label, autoCapitalize: 'characters', autoCorrect: false }}
        textProps={{ maxFontSizeMultiplier: 1.3 }}
        theme={{
          containerStyle: { gap: 8 },
          pinCodeContainerStyle: {
            flex: 1,
            height: 58,
            borderRadius: 8,
            backgroundColor: palette.surface,
            borderColor: error ? palette.bad : palette.outline,
          },
          focusedPinCodeContainerStyle: { borderWidth: 2 },
          pinCodeTextStyle: {
            color: palette.ink,
            fontFamily: fontFamilies.display,
            fontSize: 24,
            textTransform: 'uppercase',
          },
        }}
      />
      <FieldError message={error} />
    </View>
  );
}
