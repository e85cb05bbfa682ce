import clsx from 'clsx';
import { vars } from 'nativewind';
import { useContext } from 'react';
import { View, type ViewProps } from 'react-native';
import { ColorSchemeContext, palettes } from '../../theme';

const COLOR_VARIABLES = { light: vars(palettes.light), dark: vars(palettes.dark) };

/** Defines the variables that colour classes such as `bg-surface` read, for everything inside. */
export function ColorScope({ className, ...viewProps }: Omit<ViewProps, 'style'>) {
  const colorScheme = useContext(ColorSchemeContext);
  return (
    <View
      {...viewProps}
      className={clsx('flex-1', className)}
      style={COLOR_VARIABLES[colorScheme]}
    />
  );
}
