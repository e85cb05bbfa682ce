import clsx from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ className, disabled, ...pressableProps }: PressableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      className={clsx('active:opacity-70', disabled ? 'opacity-40' : 'opacity-100', className)}
    />
  );
}
