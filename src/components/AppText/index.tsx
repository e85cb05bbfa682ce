import clsx from 'clsx';
import { Text, type TextProps } from 'react-native';
import { type ColorName, usePalette } from '../../theme';

const VARIANT_CLASSES = {
  display: 'font-display text-[28px] leading-[36px]',
  title: 'font-display text-[24px] leading-[32px]',
  heading: 'font-heading text-[18px] leading-[24px]',
  label: 'font-heading text-[16px] leading-[22px]',
  body: 'font-regular text-[16px] leading-[22px]',
  bodyStrong: 'font-strong text-[16px] leading-[22px]',
  small: 'font-regular text-[14px] leading-[20px]',
  smallStrong: 'font-strong text-[14px] leading-[20px]',
  caption: 'font-regular text-[12px] leading-[16px]',
  captionStrong: 'font-strong text-[12px] leading-[16px]',
  question: 'font-question text-[16px] leading-[24px]',
  /** Takes its font from `className` or `style`, or from the text that encloses it. */
  custom: '',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Marks the text as a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  headingLevel,
  className,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  const headingProps = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
  return (
    <Text
      {...headingProps}
      maxFontSizeMultiplier={2}
      {...textProps}
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[{ color: palette[color] }, style]}
    />
  );
}
