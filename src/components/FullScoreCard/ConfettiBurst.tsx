import type { LottieViewProps } from 'lottie-react-native';
import { type ComponentType, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useBaseServices } from '../../hooks/useBaseServices';
import type { BasePlatform } from '../../platform/types/base';
import { buildConfettiAnimation } from './confetti';

const FILL_STYLE = { width: '100%', height: '100%' } as const;

interface Player extends Pick<LottieViewProps, 'source'> {
  LottieView: ComponentType<LottieViewProps>;
}

/** Resolves null under reduced motion, without loading Lottie. */
async function loadPlayer(platform: BasePlatform): Promise<Player | null> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return null;
  return { LottieView: await platform.loadLottieView(), source: buildConfettiAnimation() };
}

/** Plays once, over a square at the top of its parent. */
export function ConfettiBurst() {
  const { platform } = useBaseServices();
  const [player, setPlayer] = useState<Player | null>(null);
  useEffect(() => {
    // If the player cannot be downloaded, the card's still artwork is the whole celebration.
    loadPlayer(platform).then(setPlayer, () => setPlayer(null));
  }, [platform]);

  if (!player) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0 aspect-square">
      <player.LottieView
        source={player.source}
        autoPlay
        loop={false}
        style={FILL_STYLE}
        webStyle={FILL_STYLE}
      />
    </View>
  );
}
