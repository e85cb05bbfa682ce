import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren } from 'react';
import { ConnectionError } from '../../contract/errors';
import { useLocale } from '../../hooks/useLocale';
import { describeError } from '../../i18n/describeError';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): unknown;
}

export function ErrorState({ error, onRetry, children }: PropsWithChildren<ErrorStateProps>) {
  const { t } = useLocale();
  const content =
    error instanceof ConnectionError
      ? {
          icon: WifiOff,
          title: t('common.errors.connectionNeeded'),
          message: t('common.errors.connectionHint'),
        }
      : { icon: TriangleAlert, title: t('common.errors.title'), message: describeError(error, t) };
  return (
    <EmptyState {...content}>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
