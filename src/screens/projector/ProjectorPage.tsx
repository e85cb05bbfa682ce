import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Page } from '../../components/Page';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useKeepScreenAwake } from '../../hooks/useKeepScreenAwake';

const TEXT_CLASSES = {
  title: 'font-display text-[44px] leading-[54px]',
  strong: 'font-heading text-[36px] leading-[44px]',
  body: 'font-regular text-[30px] leading-[40px]',
};

interface ProjectorTextProps extends Omit<AppTextProps, 'variant'> {
  variant?: keyof typeof TEXT_CLASSES;
}

/** Text that can be read from the back row. */
export function ProjectorText({ variant = 'body', className, ...textProps }: ProjectorTextProps) {
  return (
    <AppText {...textProps} variant="custom" className={clsx(TEXT_CLASSES[variant], className)} />
  );
}

type ProjectorPageProps = PropsWithChildren<Pick<ScrollViewProps, 'onContentSizeChange'>>;

/** The frame of the classroom computer's page. It centres its content and keeps the screen on. */
export function ProjectorPage({ onContentSizeChange, children }: ProjectorPageProps) {
  const isWide = useIsWideLayout();
  useKeepScreenAwake();
  return (
    <Page>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1 }}
        onContentSizeChange={onContentSizeChange}
      >
        <View className={clsx('grow justify-center gap-5 py-6', isWide ? 'px-12' : 'px-4')}>
          {children}
        </View>
      </ScrollView>
    </Page>
  );
}
