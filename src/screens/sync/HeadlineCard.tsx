import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';

interface HeadlineCardProps {
  icon: LucideIcon;
  title: string;
  lines: string[];
}

/** The card that opens a sync or backup page. `children` go under its text. */
export function HeadlineCard({
  icon,
  title,
  lines,
  children,
}: PropsWithChildren<HeadlineCardProps>) {
  return (
    <Card variant="feature" className="gap-4">
      <View className="flex-row items-center gap-3">
        <View role="status" className="flex-1 gap-1">
          <AppText variant="title" headingLevel={2}>
            {title}
          </AppText>
          {lines.map(line => (
            <AppText key={line} variant="small" color="muted">
              {line}
            </AppText>
          ))}
        </View>
        <Illustration icon={icon} width={104} />
      </View>
      {children}
    </Card>
  );
}
