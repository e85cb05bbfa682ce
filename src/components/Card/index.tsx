import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';
import { shadows } from '../../theme';
import { GradientFill } from '../GradientFill';

const BACKGROUND_CLASSES = { plain: 'bg-surface', feature: 'bg-feature-start', medal: 'bg-gold' };

interface CardProps extends ViewProps {
  /** Text on a `medal` card takes the colour `on-gold`. */
  variant?: keyof typeof BACKGROUND_CLASSES;
  /** Turn off for a card of ListRows, which bring their own padding. */
  isPadded?: boolean;
}

export function Card({
  variant = 'plain',
  isPadded = true,
  className,
  style,
  children,
  ...viewProps
}: CardProps) {
  return (
    <View
      {...viewProps}
      style={[shadows.card, style]}
      className={clsx(
        'overflow-hidden rounded-2xl',
        BACKGROUND_CLASSES[variant],
        isPadded && 'p-4',
        className,
      )}
    >
      {variant !== 'plain' && (
        <GradientFill
          direction="diagonal"
          stops={[
            { offset: 0, color: `${variant}-start` },
            { offset: 1, color: `${variant}-end` },
          ]}
        />
      )}
      {children}
    </View>
  );
}
