import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../src/components/Chip';
import type { AppPlatform } from '../../src/platform/types';
import type { SheetCameraProps } from '../../src/platform/types/scanning';
import { SimulatedCamera } from './SimulatedCamera';

/** Replaces the sheet camera with one that plays filled sheets, and a chip that switches back. */
export function addSimulatedCamera(platform: AppPlatform): AppPlatform {
  const { SheetCamera: RealCamera } = platform;
  // The choice outlives the scanner, unless the real camera fails.
  let prefersRealCamera = false;

  function SheetCamera(props: SheetCameraProps) {
    const [isReal, setIsReal] = useState(prefersRealCamera);
    const [skipCount, setSkipCount] = useState(0);

    function switchCamera() {
      prefersRealCamera = !isReal;
      setIsReal(prefersRealCamera);
    }
    const handleFailure: SheetCameraProps['onFailure'] = failure => {
      prefersRealCamera = false;
      props.onFailure(failure);
    };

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
