import AppWindow from 'lucide-react-native/icons/app-window';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import { CenteredPage } from './CenteredPage';

export function OtherTabScreen() {
  const { t } = useLocale();
  const { launcher } = useAppServices();
  return (
    <CenteredPage>
      <EmptyState
        icon={AppWindow}
        title={t('workspace.otherTab.title')}
        message={t('workspace.otherTab.message')}
      >
        <Button label={t('workspace.otherTab.takeOver')} onPress={launcher.takeOverFromOtherTab} />
      </EmptyState>
    </CenteredPage>
  );
}
