import Users from 'lucide-react-native/icons/users';
import { EmptyState } from '../../../components/EmptyState';
import { GroupedRow } from '../../../components/GroupedRow';
import { ListRow } from '../../../components/ListRow';
import { PageList } from '../../../components/PageList';
import { SectionHeading } from '../../../components/SectionHeading';
import { Tag } from '../../../components/Tag';
import type { LiveResult } from '../../../domain/live/records';
import { useLocale } from '../../../hooks/useLocale';

export function AbsenteeList({ result: { absentees, rosterCount } }: { result: LiveResult }) {
  const { t } = useLocale();
  const emptyReason = rosterCount > 0 ? 'everyoneTookPart' : 'noRoster';
  const countText = t('courses.studentCount', { count: absentees.length });
  return (
    <PageList
      items={absentees}
      getKey={student => student.number}
      gap={0}
      header={
        absentees.length > 0 && (
          <SectionHeading
            title={t('live.results.didNotTakePart')}
            trailing={<Tag tone="surface" label={countText} />}
          />
        )
      }
      renderItem={({ name, number }, index) => (
        <GroupedRow index={index} rowCount={absentees.length}>
          <ListRow variant="flat" title={name} subtitle={number} />
        </GroupedRow>
      )}
      emptyState={
        <EmptyState
          icon={Users}
          title={t(`live.results.${emptyReason}.title`)}
          message={t(`live.results.${emptyReason}.message`)}
        />
      }
    />
  );
}
