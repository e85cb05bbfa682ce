import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../src/components/Chip';
import type { AppPlatform } from '../../src/platform/types';
import type { SheetCameraProps } from '../../src/platform/types/scanning';
import { SimulatedCamera } from './SimulatedCamera';

/** The choice is remembered, unless the real camera fails. */
const CAMERA_CHOICE_KEY = 'devCamera';

/** Replaces the sheet camera with one that plays filled sheets, and a chip that switches back. */
export function addSimulatedCamera(platform: AppPlatform): AppPlatform {
  const { SheetCamera: RealCamera, preferences } = platform;

  function SheetCamera(props: SheetCameraProps) {
    const [isReal, setIsReal] = useState<boolean>();
    const [skipCount, setSkipCount] = useState(0);
    useEffect(() => {
      void preferences.getItem(CAMERA_CHOICE_KEY).then(choice => setIsReal(choice === 'real'));
    }, []);

    function switchCamera() {
      void preferences.setItem(CAMERA_CHOICE_KEY, isReal ? 'simulated' : 'real');
      setIsReal(!isReal);
    }
    const handleFailure: SheetCameraProps['onFailure'] = failure => {
      void preferences.removeItem(CAMERA_CHOICE_KEY);
      props.onFailure(failure);
    };

    if (isReal === undefined) return null;
    return (
      <>
        {isReal ? (
          <RealCamera {...props} onFailure={handleFailure} />
        ) : (
          <SimulatedCamera {...props} skipCount={skipCount} />
        )}
        {!props.isPaused && (
          <View className="absolute inset-x-0 top-0 z-10 flex-row justify-center gap-2">
            <Chip
              label={isReal ? 'Use sample sheets' : 'Use the real camera'}
              onPress={switchCamera}
            />
            {!isReal && <Chip label="Another sheet" onPress={() => setSkipCount(skipCount + 1)} />}
          </View>
        )}
      </>
    );
  }

  return { ...platform, SheetCamera };
}
