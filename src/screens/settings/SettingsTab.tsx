import { TabPage } from '../../components/TabPage';
import { useLocale } from '../../hooks/useLocale';

export function SettingsTab() {
  const { t } = useLocale();
  return <TabPage title={t('common.tabs.Settings')} />;
}
