import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { createRange } from '../../domain/common/collections';
import { palettes } from '../../theme';
import { Icon } from '../Icon';

// The sheets are paper, so they keep their colours in dark mode.
const { paper, gold, 'on-paper': printColor, 'feature-start': cream } = palettes.light;
const MARKER_POSITIONS = [
  { x: -44, y: -60 },
  { x: 37, y: -60 },
  { x: -44, y: 53 },
  { x: 37, y: 53 },
];

interface SheetShapeProps {
  transform: string;
  fill: string;
  /** The filled bubble of each row. */
  filledColumns: number[];
}

function SheetShape({ transform, fill, filledColumns }: SheetShapeProps) {
  return (
    <G transform={transform} stroke={printColor}>
      <Rect x={-52} y={-68} width={104} height={136} rx={9} fill={fill} strokeWidth={2} />
      {MARKER_POSITIONS.map(({ x, y }) => (
        <Rect key={`${x},${y}`} x={x} y={y} width={7} height={7} rx={1} fill={printColor} />
      ))}
      {filledColumns.flatMap((filledColumn, row) =>
        createRange(4).map(column => (
          <Circle
            key={`${row},${column}`}
            cx={-28.5 + column * 19}
            cy={-36 + row * 18}
            r={6}
            strokeWidth={1.4}
            fill={column === filledColumn ? printColor : 'none'}
          />
        )),
      )}
    </G>
  );
}

/** Three answer sheets with `icon` on a badge: the app's mark, and every empty state's picture. */
export function Illustration({ icon, width = 160 }: { icon: LucideIcon; width?: number }) {
  const badgeSize = width * 0.26;
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.78} viewBox="0 0 220 172">
        <SheetShape
          transform="translate(70 88) rotate(-14)"
          fill={gold}
          filledColumns={[1, 0, 2, 3, 1]}
        />
        <SheetShape
          transform="translate(152 86) rotate(11)"
          fill={cream}
          filledColumns={[2, 3, 0, 3, 1]}
        />
        <SheetShape
          transform="translate(110 76) rotate(-2)"
          fill={paper}
          filledColumns={[1, 3, 0, 2, 1]}
        />
      </Svg>
      <View
        className="absolute bottom-0 items-center justify-center rounded-full border-2 border-paper bg-on-paper"
        style={{ width: badgeSize, height: badgeSize, right: width * 0.1 }}
      >
        <Icon icon={icon} size={badgeSize * 0.52} color="gold" />
      </View>
    </View>
  );
}
