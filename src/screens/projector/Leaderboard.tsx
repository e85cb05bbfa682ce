import { View } from 'react-native';
import { FullScoreCard } from '../../components/FullScoreCard';
import { type RankedEntry, RankedRow } from '../../components/RankedResults/RankedRow';
import { ResultTiles } from '../../components/RankedResults/ResultTiles';
import { RowGroup } from '../../components/RowGroup';
import type { ProjectorView } from '../../contract/liveSchemas';
import { isFullScore } from '../../domain/analysis/ranking';
import { useLocale } from '../../hooks/useLocale';
import { ProjectorText } from './ProjectorPage';

/** With more full scorers, their card needs the whole width. */
const MAX_SCORERS_BESIDE_RANKS = 3;

function RankColumn({ entries }: { entries: RankedEntry[] }) {
  return (
    <RowGroup>
      {entries.map(entry => (
        <RankedRow key={entry.id} entry={entry} size="projector" />
      ))}
    </RowGroup>
  );
}

interface LeaderboardProps extends Pick<ProjectorView, 'responseCount' | 'rosterSize'> {
  leaderboard: NonNullable<ProjectorView['leaderboard']>;
}

/** A quiz's top ten and every full scorer. */
export function Leaderboard({ leaderboard, responseCount, rosterSize }: LeaderboardProps) {
  const { t } = useLocale();
  const { leaders, averagePoints, maxPoints } = leaderboard;
  const entries = leaders.map((leader, index) => ({ ...leader, id: String(index), maxPoints }));
  const scorers = entries.filter(isFullScore);
  const card = <FullScoreCard size="projector" scorers={scorers} maxPoints={maxPoints} />;
  const tiles = (
    <ResultTiles
      size="projector"
      participantCount={responseCount}
      rosterCount={rosterSize}
      averagePoints={averagePoints}
      maxPoints={maxPoints}
    />
  );

  if (scorers.length > 0 && scorers.length <= MAX_SCORERS_BESIDE_RANKS) {
    return (
      <View className="flex-row items-start gap-6">
        <View className="flex-[5] gap-4">
          {card}
          {tiles}
        </View>
        <View className="flex-[4]">
          <RankColumn entries={entries} />
        </View>
      </View>
    );
  }

  const otherEntries = entries.slice(scorers.length);
  const splitIndex = Math.ceil(otherEntries.length / 2);
  const columns = [otherEntries.slice(0, splitIndex), otherEntries.slice(splitIndex)].filter(
    column => column.length > 0,
  );
  return (
    <>
      {tiles}
      {card}
      {entries.length === 0 && (
        <ProjectorText className="text-center">{t('results.empty.title')}</ProjectorText>
      )}
      <View className="flex-row gap-3">
        {columns.map((column, index) => (
          <View key={index} className="flex-1">
            <RankColumn entries={column} />
          </View>
        ))}
      </View>
    </>
  );
}
