import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GroupedRow } from '../../../components/GroupedRow';
import { Notice } from '../../../components/Notice';
import { PageList } from '../../../components/PageList';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Register } from '../../../domain/attendance/register';
import type { Course } from '../../../domain/course/records';
import { createRosterSearch } from '../../../domain/course/roster';
import { useLocale } from '../../../hooks/useLocale';
import { RegisterRowView } from './RegisterRowView';
import { RegisterSummary } from './RegisterSummary';
import { StatusLegend } from './StatusCell';
import { StudentSessionsDialog } from './StudentSessionsDialog';

const EMPTY_MESSAGE_KEYS = {
  all: 'attendance.list.empty.all',
  underMinimum: 'attendance.register.nobodyUnder',
} as const;

export function RegisterList({ course, register }: { course: Course; register: Register }) {
  const { t } = useLocale();
  const [filter, setFilter] = useState<keyof typeof EMPTY_MESSAGE_KEYS>('all');
  const [searchText, setSearchText] = useState('');
  const [selectedNumber, setSelectedNumber] = useState<string | null>(null);
  const { rows, sessions, minimumPercent: percent } = register;
  const searchRows = useMemo(() => createRosterSearch(rows), [rows]);
  const matches = searchRows(searchText).filter(row => filter === 'all' || row.rate.isUnderMinimum);
  const selectedRow = rows.find(row => row.number === selectedNumber);

  return (
    <>
      <PageList
        items={matches}
        getKey={row => row.number}
        gap={0}
        header={
          <>
            <RegisterSummary course={course} register={register} />
            <View className="flex-row flex-wrap items-center gap-3">
              <View className="grow basis-[280px]">
                <SegmentedControl<typeof filter>
                  purpose="tabs"
                  label={t('attendance.list.label')}
                  options={[
                    {
                      value: 'all',
                      label: t('attendance.list.filters.all', { total: rows.length }),
                    },
                    {
                      value: 'underMinimum',
                      label: t('attendance.register.underPercent', { percent }),
                    },
                  ]}
                  value={filter}
                  onChange={setFilter}
                />
              </View>
              <View className="grow basis-[280px]">
                <SearchField
                  label={t('attendance.search')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              </View>
            </View>
            <StatusLegend />
          </>
        }
        renderItem={(row, index) => (
          <GroupedRow index={index} rowCount={matches.length}>
            <RegisterRowView
              row={row}
              sessions={sessions}
              onPress={() => setSelectedNumber(row.number)}
            />
          </GroupedRow>
        )}
        emptyState={
          <Notice
            tone="neutral"
            message={t(searchText.trim() ? 'common.noMatches' : EMPTY_MESSAGE_KEYS[filter])}
          />
        }
      />
      {selectedRow && (
        <StudentSessionsDialog
          row={selectedRow}
          sessions={sessions}
          onClose={() => setSelectedNumber(null)}
        />
      )}
    </>
  );
}
