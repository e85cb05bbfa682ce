import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Contrast from 'lucide-react-native/icons/contrast';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { Points } from '../../../domain/common/points';
import { useLocale } from '../../../hooks/useLocale';
import { formatScore } from '../../../i18n/formatNumbers';
import { PartPointsDialog } from './PartPointsDialog';

const CHOICES = [
  { mark: 'wrong', icon: X, color: 'bad', selectedClassName: 'border-bad bg-bad-tint' },
  {
    mark: 'partial',
    icon: Contrast,
    color: 'caution',
    selectedClassName: 'border-caution bg-caution-tint',
  },
  { mark: 'right', icon: Check, color: 'good', selectedClassName: 'border-good bg-good-tint' },
] as const;

type Mark = (typeof CHOICES)[number]['mark'];

function getMark(awardedPoints: Points | null, maxPoints: Points): Mark | null {
  if (awardedPoints === null) return null;
  if (awardedPoints === 0) return 'wrong';
  return awardedPoints < maxPoints ? 'partial' : 'right';
}

interface MarkButtonsProps {
  label: string;
  maxPoints: Points;
  awardedPoints: Points | null;
  onChange(awardedPoints: Points): unknown;
}

/** Wrong, part points or right, for one written answer. */
export function MarkButtons({ label, maxPoints, awardedPoints, onChange }: MarkButtonsProps) {
  const { t, language } = useLocale();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const selectedMark = getMark(awardedPoints, maxPoints);

  function selectMark(mark: Mark) {
    if (mark === 'partial') setIsDialogOpen(true);
    else onChange(mark === 'right' ? maxPoints : 0);
  }

  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {CHOICES.map(({ mark, icon, color, selectedClassName }) => {
        const isSelected = mark === selectedMark;
        return (
          <Touchable
            key={mark}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectMark(mark)}
            className={clsx(
              'min-h-11 flex-1 flex-row items-center justify-center gap-1 rounded-xl px-1',
              isSelected ? ['border-2', selectedClassName] : 'border border-outline bg-surface',
            )}
          >
            <Icon icon={icon} size={16} color={isSelected ? color : 'muted'} />
            <AppText variant="smallStrong" color={isSelected ? color : 'ink'} className="shrink">
              {isSelected && mark === 'partial'
                ? formatScore({ points: awardedPoints ?? 0, maxPoints }, language)
                : t(`grading.marking.${mark}`)}
            </AppText>
          </Touchable>
        );
      })}
      {isDialogOpen && (
        <PartPointsDialog
          maxPoints={maxPoints}
          onSubmit={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
