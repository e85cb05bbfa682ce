import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { MoveButtons } from '../../../components/MoveButtons';
import { useLocale } from '../../../hooks/useLocale';

interface ItemCardProps {
  index: number;
  itemCount: number;
  extraAction?: ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
  /** Omitted when the item cannot be removed. */
  onRemove?(): void;
}

export function ItemCard({
  index,
  itemCount,
  extraAction,
  onMove,
  onRemove,
  children,
}: PropsWithChildren<ItemCardProps>) {
  const { t } = useLocale();
  const label = t('classroom.questionNumber', { number: index + 1 });
  return (
    <Card role="group" aria-label={label} isPadded={false} className="px-4 pb-4 pt-1">
      <View className="-mr-3 min-h-11 flex-row items-center">
        <AppText variant="label" className="flex-1">
          {label}
        </AppText>
        {itemCount > 1 && (
          <MoveButtons label={label} index={index} itemCount={itemCount} onMove={onMove} />
        )}
        {extraAction}
        {onRemove && (
          <IconButton icon={Trash} label={t('live.editor.remove', { label })} onPress={onRemove} />
        )}
      </View>
      <View className="gap-3">{children}</View>
    </Card>
  );
}
