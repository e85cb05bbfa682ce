import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { createRange } from '../../domain/common/collections';
import { palettes } from '../../theme';

const { paper, 'on-gold': black } = palettes.light;
const RAY_COUNT = 18;
const RAYS_PATH = createRange(RAY_COUNT)
  .map(index => {
    const [start, end] = [index - 0.25, index + 0.25].map(step => {
      const angle = (2 * Math.PI * step) / RAY_COUNT;
      return `${(100 * Math.sin(angle)).toFixed(1)} ${(100 * Math.cos(angle)).toFixed(1)}`;
    });
    return `M0 0L${start}L${end}Z`;
  })
  .join('');
const SPARKLE_PATH = 'M0 -8Q1 -1 8 0Q1 1 0 8Q-1 1 -8 0Q-1 -1 0 -8Z';
const CONFETTI = [
  { transform: 'translate(14 12) rotate(-14)', fill: black },
  { transform: 'translate(44 9) rotate(58)', fill: paper },
  { transform: 'translate(62 30) rotate(-50)', fill: black },
  { transform: 'translate(11 46) rotate(32)', fill: paper },
  { transform: 'translate(30 64) rotate(-64) scale(0.8)', fill: black },
];

function CornerConfetti({ size, isMirrored = false }: { size: number; isMirrored?: boolean }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 80 80">
      <G transform={isMirrored ? 'translate(80 0) scale(-1 1)' : undefined}>
        {CONFETTI.map(piece => (
          <Rect key={piece.transform} {...piece} width={5} height={10} rx={1.5} />
        ))}
        <Path d={SPARKLE_PATH} transform="translate(35 34)" fill={paper} />
      </G>
    </Svg>
  );
}

/** The still part of the celebration: rays of light, and confetti in the top corners. */
export function Backdrop({ confettiSize }: { confettiSize: number }) {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="-50 -50 100 100"
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <RadialGradient id={gradientId} cx={0} cy={0} r={60} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={paper} stopOpacity={0} />
            <Stop offset={0.35} stopColor={paper} stopOpacity={0.3} />
            <Stop offset={1} stopColor={paper} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
      </Svg>
      <View className="absolute inset-x-0 top-0 flex-row justify-between">
        <CornerConfetti size={confettiSize} />
        <CornerConfetti size={confettiSize} isMirrored />
      </View>
    </View>
  );
}
