import Archive from 'lucide-react-native/icons/archive';
import Bug from 'lucide-react-native/icons/bug';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailPage } from '../../components/DetailPage';
import { IconBadge } from '../../components/Icon';
import { PageScroll } from '../../components/PageScroll';
import { Tag } from '../../components/Tag';
import { useLocale } from '../../hooks/useLocale';

const SECTIONS = [
  { name: 'device', icon: Smartphone, tone: 'good' },
  { name: 'sync', icon: RefreshCw, tone: 'good' },
  { name: 'files', icon: Archive, tone: 'neutral' },
  { name: 'live', icon: Radio, tone: 'caution' },
  { name: 'account', icon: UserRound, tone: 'caution' },
  { name: 'crashes', icon: Bug, tone: 'neutral' },
] as const;

export function StoredDataScreen() {
  const { t } = useLocale();
  return (
    <DetailPage title={t('settings.privacy.title')}>
      <PageScroll>
        {SECTIONS.map(({ name, icon, tone }) => (
          <Card key={name} className="gap-3">
            <View className="flex-row items-center gap-3">
              <IconBadge icon={icon} />
              <View className="flex-1 items-start gap-1">
                <AppText variant="label" headingLevel={2}>
                  {t(`settings.privacy.${name}.title`)}
                </AppText>
                <Tag tone={tone} label={t(`settings.privacy.${name}.access`)} />
              </View>
            </View>
            <AppText color="muted">{t(`settings.privacy.${name}.text`)}</AppText>
          </Card>
        ))}
      </PageScroll>
    </DetailPage>
  );
}
