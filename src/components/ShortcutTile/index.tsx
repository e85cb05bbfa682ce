import type { LucideIcon } from 'lucide-react-native';
import { shadows } from '../../theme';
import { AppText } from '../AppText';
import { IconBadge } from '../Icon';
import { Touchable } from '../Touchable';

interface ShortcutTileProps {
  icon: LucideIcon;
  label: string;
  onPress(): unknown;
}

/** One of a row of equally wide shortcuts. */
export function ShortcutTile({ icon, label, onPress }: ShortcutTileProps) {
  return (
    <Touchable
      onPress={() => onPress()}
      style={shadows.card}
      className="flex-1 items-center gap-2 rounded-2xl bg-surface px-1 py-3"
    >
      <IconBadge icon={icon} />
      <AppText variant="smallStrong" className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
