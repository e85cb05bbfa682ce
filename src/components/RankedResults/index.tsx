import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useMemo, useState } from 'react';
import { isFullScore } from '../../domain/analysis/ranking';
import { createRosterSearch } from '../../domain/course/roster';
import { useLocale } from '../../hooks/useLocale';
import { EmptyState } from '../EmptyState';
import { FullScoreCard } from '../FullScoreCard';
import { GroupedRow } from '../GroupedRow';
import { Notice } from '../Notice';
import { PageList } from '../PageList';
import { SearchField } from '../SearchField';
import { type RankedEntry, RankedRow } from './RankedRow';
import { ResultTiles, type ResultTilesProps } from './ResultTiles';
import { TopScoreCard } from './TopScoreCard';

/** With more full scorers, the card fills a phone's screen, so the tiles go above it. */
const MAX_SCORERS_ABOVE_TILES = 9;
const MIN_SEARCHABLE_COUNT = 20;

interface RankedResultsProps extends Omit<ResultTilesProps, 'participantCount' | 'size'> {
  /** In rank order. */
  entries: readonly RankedEntry[];
  /** Defaults to the number of `entries`. */
  participantCount?: number;
  /** Shown between the tiles and the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Replaces the default for when nobody took part. */
  emptyState?: ReactNode;
  onPressEntry?(entry: RankedEntry): void;
}

/** The body of a results page: the celebration, participation, the average and everyone's rank. */
export function RankedResults({
  entries,
  participantCount = entries.length,
  header,
  footer,
  emptyState,
  onPressEntry,
  ...tileProps
}: RankedResultsProps) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const fullScorers = useMemo(() => entries.filter(isFullScore), [entries]);
  const searchEntries = useMemo(
    () => createRosterSearch(entries.map(entry => ({ ...entry, number: entry.detail ?? '' }))),
    [entries],
  );
  const matches = searchEntries(searchText);

  const tiles = <ResultTiles {...tileProps} participantCount={participantCount} />;
  const areTilesFirst = fullScorers.length > MAX_SCORERS_ABOVE_TILES;
  const noParticipantsState = emptyState ?? (
    <EmptyState
      icon={Users}
      title={t('results.empty.title')}
      message={t('results.empty.message')}
    />
  );
  return (
    <PageList
      items={matches}
      getKey={entry => entry.id}
      gap={0}
      header={
        <>
          {areTilesFirst && tiles}
          <FullScoreCard scorers={fullScorers} maxPoints={tileProps.maxPoints} />
          {fullScorers.length === 0 && entries[0]?.points > 0 && <TopScoreCard entries={entries} />}
          {!areTilesFirst && tiles}
          {header}
          {entries.length >= MIN_SEARCHABLE_COUNT && (
            <SearchField
              label={t('results.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
      renderItem={(entry, index) => (
        <GroupedRow index={index} rowCount={matches.length}>
          <RankedRow entry={entry} onPress={onPressEntry && (() => onPressEntry(entry))} />
        </GroupedRow>
      )}
      emptyState={
        entries.length > 0 ? (
          <Notice tone="surface" message={t('common.noMatches')} />
        ) : (
          noParticipantsState
        )
      }
      footer={footer}
    />
  );
}
