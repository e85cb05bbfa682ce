import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useLocale } from '../../../hooks/useLocale';
import { formatDayAndTime } from '../../../i18n/formatDates';
import type { LoggedConflict } from '../../../services/sync/loadConflictLog';
import { describeConflict, type VersionDescription } from './describeConflict';

const MAX_VISIBLE_FIELDS = 12;

interface VersionPanelProps {
  side: 'current' | 'discarded';
  version: VersionDescription;
}

function VersionPanel({ side, version: { editedAt, note, fields } }: VersionPanelProps) {
  const { t, language } = useLocale();
  const title = t(`sync.conflicts.sides.${side}`);
  const hiddenCount = fields.length - MAX_VISIBLE_FIELDS;
  return (
    <View
      role="group"
      aria-label={title}
      className={clsx(
        'gap-2 rounded-xl p-3',
        side === 'current' ? 'bg-raised' : 'bg-highlight',
        useIsWideLayout() && 'flex-1',
      )}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="smallStrong">{title}</AppText>
        {editedAt !== undefined && (
          <AppText variant="caption" color="muted">
            {formatDayAndTime(editedAt, language)}
          </AppText>
        )}
      </View>
      {note ? <AppText>{note}</AppText> : null}
      {fields.slice(0, MAX_VISIBLE_FIELDS).map(([label, value], index) => (
        <View key={index}>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText variant="question">{value || t('common.none')}</AppText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="small" color="muted">
          {t('sync.conflicts.more', { count: hiddenCount })}
        </AppText>
      )}
    </View>
  );
}

interface ConflictCardProps {
  conflict: LoggedConflict;
  onRestore(): void;
  onDismiss(): void;
}

export function ConflictCard({ conflict, onRestore, onDismiss }: ConflictCardProps) {
  const locale = useLocale();
  const isWide = useIsWideLayout();
  const { context, name, current, discarded, restoreLabel } = describeConflict(conflict, locale);
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <AppText variant="captionStrong" color="muted">
          {context}
        </AppText>
        <AppText variant="label" headingLevel={2} numberOfLines={2}>
          {name}
        </AppText>
      </View>
      <View className={clsx('gap-2', isWide && 'flex-row')}>
        <VersionPanel side="current" version={current} />
        <VersionPanel side="discarded" version={discarded} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="outline"
          size="compact"
          className="grow"
          label={locale.t('sync.conflicts.keep')}
          onPress={onDismiss}
        />
        <Button
          variant="gold"
          size="compact"
          className="grow"
          label={restoreLabel}
          onPress={onRestore}
        />
      </View>
    </Card>
  );
}
