import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Illustration } from '../Illustration';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
}

/** `children` are the buttons for what to do next. */
export function EmptyState({ icon, title, message, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <View className="w-full max-w-[360px] items-center gap-2 self-center px-4 py-8">
      <Illustration icon={icon} />
      <AppText variant="heading" headingLevel={2} className="mt-3 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" className="text-center">
          {message}
        </AppText>
      ) : null}
      {children ? <View className="mt-3 gap-3 self-stretch">{children}</View> : null}
    </View>
  );
}
