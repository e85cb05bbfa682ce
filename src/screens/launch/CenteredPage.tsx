import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Page } from '../../components/Page';
import { PageScroll } from '../../components/PageScroll';

/** A whole screen, outside the navigator, that holds one message. */
export function CenteredPage({ children }: PropsWithChildren) {
  return (
    <Page>
      <PageScroll>
        <View className="grow justify-center">{children}</View>
      </PageScroll>
    </Page>
  );
}
