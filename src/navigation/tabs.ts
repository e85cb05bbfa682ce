import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Library from 'lucide-react-native/icons/library';
import Radio from 'lucide-react-native/icons/radio';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType } from 'react';
import { ReportsTab } from '../screens/accreditation/ReportsTab';
import { BankTab } from '../screens/bank/BankTab';
import { CoursesTab } from '../screens/courses/CoursesTab';
import { LiveTab } from '../screens/live/LiveTab';
import { SettingsTab } from '../screens/settings/SettingsTab';
import type { TabParams } from './params';

interface TabDefinition {
  name: keyof TabParams;
  path: string;
  icon: LucideIcon;
  screen: ComponentType;
}

export const TABS: TabDefinition[] = [
  { name: 'Courses', path: 'courses', icon: GraduationCap, screen: CoursesTab },
  { name: 'Bank', path: 'bank', icon: Library, screen: BankTab },
  { name: 'Live', path: 'live', icon: Radio, screen: LiveTab },
  { name: 'Reports', path: 'reports', icon: ChartColumn, screen: ReportsTab },
  { name: 'Settings', path: 'settings', icon: Settings, screen: SettingsTab },
];
