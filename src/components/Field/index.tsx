import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export function getFieldBoxClassName(hasError: boolean): string {
  return clsx(
    'min-h-[50px] flex-row items-center gap-2 rounded-lg border bg-surface px-3',
    hasError ? 'border-bad' : 'border-outline',
  );
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <AppText role="alert" variant="smallStrong" color="bad">
      {message}
    </AppText>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && <AppText variant="smallStrong">{label}</AppText>}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
