import type { LucideIcon } from 'lucide-react-native';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Cloud from 'lucide-react-native/icons/cloud';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ActivityKind } from '../../domain/live/records';

export const ACTIVITY_ICONS: Record<ActivityKind, LucideIcon> = {
  quiz: Trophy,
  poll: ChartBar,
  cloud: Cloud,
  ranking: ListOrdered,
};
