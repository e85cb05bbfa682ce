import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useLocale } from '../../hooks/useLocale';
import { IconButton } from '../IconButton';

interface MoveButtonsProps {
  /** Names the item for screen readers. */
  label: string;
  index: number;
  itemCount: number;
  onMove(fromIndex: number, toIndex: number): void;
}

export function MoveButtons({ label, index, itemCount, onMove }: MoveButtonsProps) {
  const { t } = useLocale();
  return (
    <>
      <IconButton
        icon={ChevronUp}
        label={t('classroom.moveUp', { label })}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('classroom.moveDown', { label })}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </>
  );
}
