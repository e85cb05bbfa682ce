import { View } from 'react-native';
import { PageScroll } from '../../components/PageScroll';
import { ResponsiveGrid } from '../../components/ResponsiveGrid';
import { TabPage } from '../../components/TabPage';
import { useLocale } from '../../hooks/useLocale';
import { SessionExpiredNotice } from '../auth/SessionExpiredNotice';
import { AccountCard } from './AccountCard';
import { AccountSection } from './AccountSection';
import { DeviceSection } from './DeviceSection';
import { DisplaySection } from './DisplaySection';
import { PrintSection } from './PrintSection';
import { ProtectionSection } from './ProtectionSection';

export function SettingsTab() {
  const { t } = useLocale();
  return (
    <TabPage title={t('common.tabs.Settings')}>
      <PageScroll>
        <SessionExpiredNotice />
        <AccountCard />
        <ResponsiveGrid>
          <View className="gap-3">
            <ProtectionSection />
            <DisplaySection />
            <PrintSection />
          </View>
          <View className="gap-3">
            <DeviceSection />
            <AccountSection />
          </View>
        </ResponsiveGrid>
      </PageScroll>
    </TabPage>
  );
}
