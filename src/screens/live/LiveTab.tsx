import { TabPage } from '../../components/TabPage';
import { useLocale } from '../../hooks/useLocale';

export function LiveTab() {
  const { t } = useLocale();
  return <TabPage title={t('common.tabs.Live')} />;
}
