import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

interface ActionCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** A card that explains an action. `children` are its buttons. */
export function ActionCard({ icon, title, message, children }: PropsWithChildren<ActionCardProps>) {
  return (
    <Card isPadded={false} className="pt-1">
      <ListRow variant="flat" icon={icon} title={title} subtitle={message} />
      <View className="gap-3 px-4 pb-4">{children}</View>
    </Card>
  );
}
