import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Divider } from '../RowGroup';

interface GroupedRowProps {
  index: number;
  rowCount: number;
}

/** Makes the flat rows of a PageList with `gap={0}` look like one card. */
export function GroupedRow({ index, rowCount, children }: PropsWithChildren<GroupedRowProps>) {
  return (
    <View
      className={clsx(
        'border-x border-divider bg-surface',
        index === 0 && 'rounded-t-2xl border-t',
        index === rowCount - 1 && 'mb-2 rounded-b-2xl border-b',
      )}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}
