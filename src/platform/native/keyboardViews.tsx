import type { PropsWithChildren } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room for the dock and for the error line under the focused field. */
const FOCUSED_FIELD_MARGIN = 120;

export function FormScrollView(props: ScrollViewProps) {
  // The default mode adds a content inset, which can exceed the height that KeyboardInsetView leaves.
  return <KeyboardAwareScrollView mode="layout" bottomOffset={FOCUSED_FIELD_MARGIN} {...props} />;
}

export function KeyboardInsetView({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the padding that `children` keep for the home bar.
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, pointerEvents: 'box-none' }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
