import { type PropsWithChildren, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientFill } from '../GradientFill';
import { IsInModalContext } from '../ModalLayer/modalContext';

/** The lemon wash behind a whole screen. It keeps clear of notches at the sides only. */
export function Page({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isInModal = useContext(IsInModalContext);
  return (
    <View
      role={isInModal ? undefined : 'main'}
      className="flex-1 bg-page"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <GradientFill
        direction="vertical"
        stops={[
          { offset: 0, color: 'wash-top' },
          { offset: 0.3, color: 'wash-middle' },
          { offset: 1, color: 'page' },
        ]}
      />
      {children}
    </View>
  );
}
