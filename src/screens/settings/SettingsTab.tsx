import { PageScroll } from '../../components/PageScroll';
import { TabPage } from '../../components/TabPage';
import { useLocale } from '../../hooks/useLocale';
import { DisplaySection } from './DisplaySection';

export function SettingsTab() {
  const { t } = useLocale();
  return (
    <TabPage title={t('common.tabs.Settings')}>
      <PageScroll>
        <DisplaySection />
      </PageScroll>
    </TabPage>
  );
}
