import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Page } from '../../components/Page';
import { PageScroll } from '../../components/PageScroll';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';

/** Shown when the workspace cannot be opened, or a screen throws while rendering. */
export function FailureScreen({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t } = useLocale();
  const { session } = useAppServices();
  return (
    <Page>
      <PageScroll>
        <View className="grow justify-center">
          <ErrorState error={error} onRetry={onRetry}>
            <Button
              variant="plain"
              label={t('auth.signOut')}
              onPress={() => session.signOut().then(onRetry)}
            />
          </ErrorState>
        </View>
      </PageScroll>
    </Page>
  );
}
