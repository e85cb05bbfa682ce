import CameraOff from 'lucide-react-native/icons/camera-off';
import type { PropsWithChildren } from 'react';
import { useBaseServices } from '../../hooks/useBaseServices';
import { useLocale } from '../../hooks/useLocale';
import type { CameraFailure } from '../../platform/types/base';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface CameraDeniedProps {
  failure: CameraFailure;
  /** A sentence that says what the camera is needed for. */
  purpose: string;
  /** Should mount the camera again. */
  onRetry(): void;
}

/** Replaces a camera view that could not start. `children` are buttons for ways to do without it. */
export function CameraDenied({
  failure,
  purpose,
  onRetry,
  children,
}: PropsWithChildren<CameraDeniedProps>) {
  const { t } = useLocale();
  const { openSystemSettings } = useBaseServices().platform;
  const isDenied = failure === 'denied';
  const permissionHint = t(
    openSystemSettings ? 'classroom.camera.allowInSettings' : 'classroom.camera.allowInBrowser',
  );
  const hasSettingsLink = isDenied && openSystemSettings !== undefined;
  return (
    <EmptyState
      icon={CameraOff}
      title={t(`classroom.camera.${failure}`)}
      message={`${purpose} ${isDenied ? permissionHint : t('classroom.camera.unavailableHint')}`}
    >
      {hasSettingsLink && (
        <Button label={t('classroom.camera.openSettings')} onPress={openSystemSettings} />
      )}
      <Button
        variant={hasSettingsLink ? 'outline' : 'primary'}
        label={t('common.tryAgain')}
        onPress={onRetry}
      />
      {children}
    </EmptyState>
  );
}
