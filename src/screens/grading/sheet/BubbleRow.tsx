import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';

export const BUBBLE_PITCH = 44;

interface BubbleRowProps {
  label: string;
  bubbleLabels: readonly string[];
  selectedIndex: number | null;
  onSelect(bubbleIndex: number): unknown;
}

export function BubbleRow({ label, bubbleLabels, selectedIndex, onSelect }: BubbleRowProps) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row">
      {bubbleLabels.map((bubbleLabel, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={bubbleLabel}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            className="h-11 w-11 rounded-full p-0.5"
          >
            <View
              className={clsx(
                'flex-1 items-center justify-center rounded-full border',
                isSelected ? 'border-action bg-action' : 'border-outline bg-surface',
              )}
            >
              <AppText variant="smallStrong" color={isSelected ? 'on-action' : 'ink'}>
                {bubbleLabel}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
