import { useState } from 'react';
import type { GestureResponderEvent, LayoutChangeEvent, ViewProps } from 'react-native';

export const ROW_GAP = 8;

interface Drag {
  fromIndex: number;
  startY: number;
  offsetY: number;
}

interface RowDragOptions {
  /** In display order. */
  rowKeys: readonly number[];
  onMove(fromIndex: number, toIndex: number): void;
  onDraggingChange(isDragging: boolean): void;
}

/** A dragged row takes a neighbour's index once it has covered half of that neighbour. */
function findTargetIndex(rowHeights: number[], { fromIndex, offsetY }: Drag): number {
  const direction = offsetY < 0 ? -1 : 1;
  let index = fromIndex;
  let distance = Math.abs(offsetY);
  while (distance > (rowHeights[index + direction] ?? Infinity) / 2) {
    index += direction;
    distance -= rowHeights[index];
  }
  return index;
}

/** Reorders rows by their handles. It uses the responder system, to keep student pages small. */
export function useRowDrag({ rowKeys, onMove, onDraggingChange }: RowDragOptions) {
  const [heightsByKey, setHeightsByKey] = useState<Record<number, number>>({});
  const [drag, setDrag] = useState<Drag | null>(null);
  const rowHeights = rowKeys.map(key => (heightsByKey[key] ?? 0) + ROW_GAP);

  function endDrag() {
    setDrag(null);
    onDraggingChange(false);
  }

  function getMovedDrag({ nativeEvent }: GestureResponderEvent): Drag | null {
    return drag && { ...drag, offsetY: nativeEvent.pageY - drag.startY };
  }

  return {
    draggedIndex: drag?.fromIndex,
    getRowOffset(index: number): number {
      if (!drag) return 0;
      if (index === drag.fromIndex) return drag.offsetY;
      const direction = Math.sign(index - drag.fromIndex);
      const isPassed = (findTargetIndex(rowHeights, drag) - index) * direction >= 0;
      return isPassed ? -direction * rowHeights[drag.fromIndex] : 0;
    },
    measureRow(key: number, { nativeEvent }: LayoutChangeEvent) {
      setHeightsByKey(heights => ({ ...heights, [key]: nativeEvent.layout.height }));
    },
    getHandleProps: (index: number): ViewProps => ({
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant({ nativeEvent }) {
        setDrag({ fromIndex: index, startY: nativeEvent.pageY, offsetY: 0 });
        onDraggingChange(true);
        // On Android, returning true keeps the native scroll view from taking the gesture.
        return true;
      },
      onResponderMove: event => setDrag(getMovedDrag(event)),
      onResponderRelease(event) {
        const finalDrag = getMovedDrag(event);
        if (finalDrag) onMove(finalDrag.fromIndex, findTargetIndex(rowHeights, finalDrag));
        endDrag();
      },
      onResponderTerminate: endDrag,
    }),
  };
}
