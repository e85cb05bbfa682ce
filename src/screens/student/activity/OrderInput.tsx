import clsx from 'clsx';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MoveButtons } from '../../../components/MoveButtons';
import { TypesetView } from '../../../components/TypesetView';
import { createRange } from '../../../domain/common/collections';
import { isOptionOrder } from '../../../domain/live/answerRules';
import { moveItem } from '../../../domain/live/moveItem';
import { useLocale } from '../../../hooks/useLocale';
import { shadows } from '../../../theme';
import type { AnswerInputProps } from './answerInputProps';
import { ROW_GAP, useRowDrag } from './useRowDrag';

export function OrderInput({ prompt, answer, onChange, onDraggingChange }: AnswerInputProps) {
  const { t } = useLocale();
  const order = isOptionOrder(answer) ? answer : createRange(prompt.options.length);
  const onMove = (fromIndex: number, toIndex: number) =>
    onChange(moveItem(order, fromIndex, toIndex));
  const rowDrag = useRowDrag({ rowKeys: order, onMove, onDraggingChange });

  function renderRow(optionIndex: number, index: number) {
    const { text, label } = prompt.options[optionIndex];
    const isDragged = rowDrag.draggedIndex === index;
    return (
      <View
        key={optionIndex}
        role="listitem"
        onLayout={event => rowDrag.measureRow(optionIndex, event)}
        style={[
          isDragged ? shadows.floating : shadows.card,
          { transform: [{ translateY: rowDrag.getRowOffset(index) }] },
        ]}
        className={clsx(
          'min-h-[60px] flex-row items-center rounded-xl pr-1 web:select-none',
          isDragged ? 'z-10 bg-highlight' : 'z-0 bg-surface',
        )}
      >
        <View
          {...rowDrag.getHandleProps(index)}
          className="flex-row items-center gap-1 self-stretch pl-2 pr-3 web:cursor-grab web:touch-none"
        >
          <Icon icon={GripVertical} color="muted" />
          <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-action">
            <AppText variant="smallStrong" color="on-action">
              {index + 1}
            </AppText>
          </View>
        </View>
        <TypesetView text={text} className="flex-1 py-2" />
        <MoveButtons label={label} index={index} itemCount={order.length} onMove={onMove} />
      </View>
    );
  }

  return (
    <>
      <AppText variant="small" color="muted">
        {t('student.answer.orderHint')}
      </AppText>
      <View role="list" style={{ gap: ROW_GAP }}>
        {order.map(renderRow)}
      </View>
    </>
  );
}
