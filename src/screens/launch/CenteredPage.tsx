import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { PageScroll } from '../../components/PageScroll';
import { useLocale } from '../../hooks/useLocale';

/** A whole screen, outside the navigator, that holds one message. */
export function CenteredPage({ children }: PropsWithChildren) {
  const { t } = useLocale();
  return (
    <Page>
      <PageScroll>
        <View className="grow justify-center">
          <AppText variant="display" headingLevel={1} className="text-center">
            {t('common.appName')}
          </AppText>
          {children}
        </View>
      </PageScroll>
    </Page>
  );
}
