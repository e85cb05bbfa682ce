import { TabPage } from '../../components/TabPage';
import { useLocale } from '../../hooks/useLocale';

export function ReportsTab() {
  const { t } = useLocale();
  return <TabPage title={t('common.tabs.Reports')} />;
}
