import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';
import { GroupedRow } from '../../../components/GroupedRow';
import { Notice } from '../../../components/Notice';
import { PageList } from '../../../components/PageList';
import { SearchField } from '../../../components/SearchField';
import { SectionHeading } from '../../../components/SectionHeading';
import { createRosterSearch } from '../../../domain/course/roster';
import { sumPoints } from '../../../domain/exam/items';
import type { LiveActivity } from '../../../domain/live/records';
import { useReleaseNumber } from '../../../hooks/queries/live';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { type Participant, ParticipantRow } from './ParticipantRow';

const MIN_SEARCHABLE_COUNT = 20;

interface ParticipationListProps {
  activity: LiveActivity;
  participants: readonly Participant[];
  header: ReactNode;
}

export function ParticipationList({ activity, participants, header }: ParticipationListProps) {
  const { t } = useLocale();
  const { requestConfirmation } = useFeedback();
  const releaseNumber = useReleaseNumber(activity.id);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const matches = isSearching ? createRosterSearch(participants)(searchText) : participants;

  async function confirmRelease({ name, number }: Participant) {
    const isConfirmed = await requestConfirmation({
      title: t('live.release.title', { number }),
      message: t('live.release.message', { name }),
      confirmLabel: t('live.release.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) releaseNumber.mutate(number);
  }

  return (
    <PageList
      items={matches}
      getKey={participant => participant.number}
      gap={0}
      header={
        <>
          {header}
          <SectionHeading title={t('live.running.participants')} />
          {(participants.length >= MIN_SEARCHABLE_COUNT || isSearching) && (
            <SearchField
              label={t('results.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
      renderItem={(participant, index) => (
        <GroupedRow index={index} rowCount={matches.length}>
          <ParticipantRow
            participant={participant}
            maxPoints={sumPoints(activity.items)}
            onRelease={() => confirmRelease(participant)}
          />
        </GroupedRow>
      )}
      emptyState={
        isSearching ? (
          <Notice tone="surface" message={t('common.noMatches')} />
        ) : (
          <Notice tone="neutral" icon={Hourglass} message={t('live.running.waiting')} />
        )
      }
    />
  );
}
