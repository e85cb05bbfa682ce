import clsx from 'clsx';
import { type PropsWithChildren, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';

const SHEET_ASPECT_RATIO = 0.74;
const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-lg border-l-[5px] border-t-[5px]',
  'right-0 top-0 rounded-tr-lg border-r-[5px] border-t-[5px]',
  'bottom-0 left-0 rounded-bl-lg border-b-[5px] border-l-[5px]',
  'bottom-0 right-0 rounded-br-lg border-b-[5px] border-r-[5px]',
];

/** The largest sheet-shaped frame that fits its parent. Its corners turn gold once a sheet is found. */
export function CornerGuides({
  isSheetFound,
  children,
}: PropsWithChildren<{ isSheetFound: boolean }>) {
  const [bounds, setBounds] = useState<LayoutRectangle | null>(null);
  const width = bounds ? Math.min(bounds.width, bounds.height * SHEET_ASPECT_RATIO) : 0;
  return (
    <View
      className="mx-4 flex-1 items-center justify-center"
      onLayout={event => setBounds(event.nativeEvent.layout)}
    >
      {width > 0 && (
        <View className="absolute p-3" style={{ width, height: width / SHEET_ASPECT_RATIO }}>
          {children}
          {CORNER_CLASSES.map(className => (
            <View
              key={className}
              className={clsx(
                'absolute h-11 w-11',
                className,
                isSheetFound ? 'border-gold' : 'border-on-dock',
              )}
            />
          ))}
        </View>
      )}
    </View>
  );
}
