import { type PropsWithChildren, useMemo, useState } from 'react';
import { GroupedRow } from '../../../components/GroupedRow';
import { Notice } from '../../../components/Notice';
import { PageList } from '../../../components/PageList';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { AttendanceStatus } from '../../../domain/attendance/records';
import type { SessionEntry } from '../../../domain/attendance/sessionEntries';
import { createRosterSearch } from '../../../domain/course/roster';
import { useSetManualMarks } from '../../../hooks/queries/attendance';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import type { SessionDetail } from '../../../services/attendance/loadAttendance';
import { EntryMenu } from './EntryMenu';
import { EntryRow } from './EntryRow';
import { RefusedAttempts } from './RefusedAttempts';

const FILTERS = ['present', 'absent', 'all'] as const;
type Filter = (typeof FILTERS)[number];

interface EntryListProps {
  detail: SessionDetail;
  entries: SessionEntry[];
  initialFilter: Filter;
}

/** The excused are listed with the absent. While the session is open, the latest arrival is first. */
function groupByFilter(entries: SessionEntry[], isOpen: boolean): Record<Filter, SessionEntry[]> {
  const present = entries.filter(({ status }) => status === 'present');
  if (isOpen) {
    present.sort((first, second) => (second.mark?.markedAt ?? 0) - (first.mark?.markedAt ?? 0));
  }
  const absent = entries.filter(({ status }) => status === 'absent' || status === 'excused');
  return { present, absent, all: entries };
}

/** The students of one session, each of whom can be marked by hand. `children` go above them. */
export function EntryList({
  detail,
  entries,
  initialFilter,
  children,
}: PropsWithChildren<EntryListProps>) {
  const { t } = useLocale();
  const { showSuccess } = useFeedback();
  const setManualMarks = useSetManualMarks();
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const [menuEntry, setMenuEntry] = useState<SessionEntry | null>(null);
  const { session } = detail;
  const isOpen = session.endedAt === null;
  const isSearching = searchText.trim() !== '';
  const entriesByFilter = useMemo(() => groupByFilter(entries, isOpen), [entries, isOpen]);
  const matches = isSearching ? createRosterSearch(entries)(searchText) : entriesByFilter[filter];
  const emptyMessage =
    isOpen && filter !== 'absent'
      ? t('attendance.list.waiting')
      : t(`attendance.list.empty.${filter}`);

  function setStatus(entry: SessionEntry, status: AttendanceStatus | null) {
    const message = t(`attendance.marked.${status ?? 'cleared'}`, { name: entry.name });
    void setManualMarks({ session, students: [entry], status }, () => showSuccess(message));
  }

  return (
    <>
      <PageList
        items={matches}
        getKey={entry => entry.number}
        gap={0}
        header={
          <>
            {children}
            <RefusedAttempts marks={session.marks} entries={entries} />
            <SegmentedControl
              purpose="tabs"
              label={t('attendance.list.label')}
              options={FILTERS.map(value => ({
                value,
                label: t(`attendance.list.filters.${value}`, {
                  total: entriesByFilter[value].length,
                }),
              }))}
              value={isSearching ? 'all' : filter}
              onChange={selected => {
                setFilter(selected);
                setSearchText('');
              }}
            />
            <SearchField
              label={t('attendance.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </>
        }
        renderItem={(entry, index) => (
          <GroupedRow index={index} rowCount={matches.length}>
            <EntryRow
              entry={entry}
              // The class may be looking at an open session's screen.
              showsNumber={!isOpen || isSearching}
              onToggle={() => setStatus(entry, entry.status === 'present' ? 'absent' : 'present')}
              onOpenMenu={() => setMenuEntry(entry)}
            />
          </GroupedRow>
        )}
        emptyState={
          <Notice tone="neutral" message={isSearching ? t('common.noMatches') : emptyMessage} />
        }
      />
      <EntryMenu
        session={session}
        entry={menuEntry}
        onSetStatus={setStatus}
        onClose={() => setMenuEntry(null)}
      />
    </>
  );
}
