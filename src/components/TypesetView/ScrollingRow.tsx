import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type PropsWithChildren, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../Icon';

/** Marks content that overflows, because iOS shows no scroll bar until it is touched. */
export function ScrollingRow({
  contentWidth,
  children,
}: PropsWithChildren<{ contentWidth: number }>) {
  const [width, setWidth] = useState(Infinity);
  return (
    <View
      className="max-w-full shrink flex-row items-center"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView horizontal tabIndex={0}>
        {children}
      </ScrollView>
      {contentWidth > width + 1 && <Icon icon={ChevronsRight} size={18} color="muted" />}
    </View>
  );
}
