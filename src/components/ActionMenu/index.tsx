import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { ControlLabel, type ControlLabelProps } from '../ControlLabel';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { MODAL_DISMISSAL_MS } from '../ModalLayer';
import { Touchable } from '../Touchable';

export interface MenuAction extends ControlLabelProps {
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): unknown;
}

interface ActionMenuProps {
  title: string;
  actions: readonly MenuAction[];
  onClose(): void;
}

export function ActionMenu({ title, actions, onClose }: ActionMenuProps) {
  return (
    <Dialog title={title} onClose={onClose}>
      <View>
        {actions.map(({ icon, isDestructive, onPress, ...labelProps }) => (
          <Touchable
            key={labelProps.label}
            className="min-h-[52px] flex-row items-center gap-4 py-2"
            onPress={() => {
              onClose();
              setTimeout(onPress, MODAL_DISMISSAL_MS);
            }}
          >
            <Icon icon={icon} size={22} color={isDestructive ? 'bad' : 'ink'} />
            <ControlLabel {...labelProps} />
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}

interface MenuButtonProps {
  actions: readonly MenuAction[];
  label?: string;
  icon?: LucideIcon;
}

/** An icon button that opens an ActionMenu. */
export function MenuButton({ actions, label, icon = Ellipsis }: MenuButtonProps) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const title = label ?? t('common.moreActions');
  return (
    <>
      <IconButton icon={icon} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionMenu title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
