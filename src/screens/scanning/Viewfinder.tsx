import { useIsFocused } from '@react-navigation/native';
import clsx from 'clsx';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Image, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { DisplayedPicture } from '../../hooks/queries/grading';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import type { CameraFailure } from '../../platform/types/base';
import { CornerGuides } from './CornerGuides';
import { describeRefusal } from './describeRefusal';
import type { CameraHint, SheetCapture } from './useSheetCapture';

function HintBadge({ hint }: { hint: CameraHint }) {
  const { t } = useLocale();
  const shownHint = typeof hint === 'object' && hint.cause === 'markers-not-found' ? 'align' : hint;
  const isRefusal = typeof shownHint === 'object';
  return (
    <View className="pointer-events-none absolute inset-x-4 bottom-8 items-center">
      <View
        role="status"
        aria-live="polite"
        className={clsx(
          'max-w-[420px] rounded-[20px] px-4 py-2',
          isRefusal ? 'bg-bad-tint' : 'bg-dock',
        )}
      >
        <AppText
          variant="smallStrong"
          color={isRefusal ? 'bad' : 'on-dock'}
          className="text-center"
        >
          {isRefusal ? describeRefusal(shownHint, t) : t(`scanning.hints.${shownHint}`)}
        </AppText>
      </View>
    </View>
  );
}

interface ViewfinderProps {
  title: string;
  capture: SheetCapture;
  /** Covers the camera while a captured sheet waits to be saved. */
  capturedPicture: DisplayedPicture | null;
  onFailure(failure: CameraFailure): void;
}

export function Viewfinder({ title, capture, capturedPicture, onFailure }: ViewfinderProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { SheetCamera, keepScreenAwake } = useAppServices().platform;
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useEffect(() => (isFocused ? keepScreenAwake() : undefined), [isFocused, keepScreenAwake]);

  return (
    <View className="min-h-[140px] flex-1" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center px-2">
        <IconButton
          variant="onDock"
          icon={X}
          label={t('scanning.close')}
          onPress={navigation.goBack}
        />
        <AppText variant="heading" color="on-dock" headingLevel={1} className="flex-1 text-center">
          {title}
        </AppText>
        <View className="w-11">
          {hasTorch && (
            <IconButton
              variant={isTorchOn ? 'gold' : 'onDock'}
              icon={Flashlight}
              label={t(isTorchOn ? 'scanning.torchOff' : 'scanning.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </View>
      <View className="flex-1 overflow-hidden">
        {isFocused && (
          <>
            <StatusBar barStyle="light-content" />
            <SheetCamera
              ref={capture.cameraRef}
              isPaused={capture.scan !== null}
              isTorchOn={isTorchOn}
              onMarkers={capture.handleMarkers}
              onReady={capabilities => setHasTorch(capabilities.hasTorch)}
              onFailure={onFailure}
            />
          </>
        )}
        <View
          className={clsx(
            'pointer-events-none flex-1 py-3',
            capturedPicture ? 'bg-camera' : 'bg-transparent',
          )}
        >
          <CornerGuides isSheetFound={capture.hint !== 'align'}>
            {capturedPicture && (
              <Image
                source={{ uri: capturedPicture.uri }}
                resizeMode="contain"
                fadeDuration={0}
                style={{ flex: 1 }}
              />
            )}
          </CornerGuides>
        </View>
        {!capturedPicture && <HintBadge hint={capture.hint} />}
      </View>
    </View>
  );
}
