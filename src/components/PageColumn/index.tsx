import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';
import { usePageLayout } from '../Page/pageLayout';

/** The page's centred column with its side gutters, for content that does not scroll. */
export function PageColumn({ className, style, ...viewProps }: ViewProps) {
  const { maxWidth } = usePageLayout();
  return (
    <View
      {...viewProps}
      className={clsx('w-full self-center px-4', className)}
      style={[{ maxWidth }, style]}
    />
  );
}
