import type { PropsWithChildren } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room for the dock and for the error line under the focused field. */
const FOCUSED_FIELD_MARGIN = 120;

export function FormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_MARGIN} {...props} />;
}

export function KeyboardInsetView({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, pointerEvents: 'box-none' }}>
      {children}
    </KeyboardAvoidingView>
  );
}
