import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { IsScreenHiddenContext } from '../components/Page/isScreenHiddenContext';

function ScreenVisibilityProvider({ children }: PropsWithChildren) {
  // A phone keeps an unfocused screen laid out, and shows it during transitions and the back swipe.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <IsScreenHiddenContext value={isHidden}>{children}</IsScreenHiddenContext>;
}

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({ children }: PropsWithChildren) {
  return <ScreenVisibilityProvider>{children}</ScreenVisibilityProvider>;
}
