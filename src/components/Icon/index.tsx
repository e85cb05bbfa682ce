import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type ColorName, usePalette } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'ink' }: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[color]} />
    </View>
  );
}

/** An icon on a lemon disc, which leads a row or a shortcut. */
export function IconBadge({ icon }: { icon: LucideIcon }) {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-highlight">
      <Icon icon={icon} />
    </View>
  );
}
