import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

/** One column on a phone, and two on a wide screen. */
export function ResponsiveGrid({ children }: PropsWithChildren) {
  const isWide = useIsWideLayout();
  const cells = Children.toArray(children).filter(isValidElement);
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {cells.map(cell => (
        <View key={cell.key} className={isWide ? 'w-1/2 grow p-1.5' : 'w-full p-1.5'}>
          {cell}
        </View>
      ))}
    </View>
  );
}
