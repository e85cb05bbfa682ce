import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import type { DeviceSettings } from '../../domain/settings/deviceSettings';
import {
  useDeviceSettings,
  useIsDeviceLockAvailable,
  useSetDeviceSetting,
} from '../../hooks/queries/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';

interface SettingSwitchProps {
  name: keyof DeviceSettings;
  /** Replaces the setting's usual description. */
  description?: string;
  isDisabled?: boolean;
}

function SettingSwitch({ name, description, isDisabled }: SettingSwitchProps) {
  const { t } = useLocale();
  return (
    <SwitchRow
      className="px-4 py-3"
      label={t(`settings.device.${name}.label`)}
      description={description ?? t(`settings.device.${name}.description`)}
      value={useDeviceSettings()[name]}
      onChange={useSetDeviceSetting(name).mutate}
      isDisabled={isDisabled}
    />
  );
}

export function DeviceSection() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { deviceLock, notifier, crashReporter } = useAppServices().platform;
  const canLock = useIsDeviceLockAvailable();
  return (
    <>
      <SectionHeading title={t('settings.device.title')} />
      <RowGroup>
        {deviceLock && (
          <SettingSwitch
            name="isAppLockEnabled"
            description={canLock ? undefined : t('settings.lock.needsPasscode')}
            isDisabled={!canLock}
          />
        )}
        <SettingSwitch
          name="remindsOnExamDay"
          description={notifier.deliversWhileClosed ? undefined : t('settings.reminders.whileOpen')}
        />
        {crashReporter && <SettingSwitch name="sendsCrashReports" />}
        <ListRow
          variant="flat"
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </>
  );
}
