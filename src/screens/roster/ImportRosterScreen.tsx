import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailPage } from '../../components/DetailPage';
import { Dock } from '../../components/Dock';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PageList } from '../../components/PageList';
import { QueryView } from '../../components/QueryView';
import { StatRow, StatTile } from '../../components/StatTile';
import { SwitchRow } from '../../components/SwitchRow';
import { Tag, type Tone } from '../../components/Tag';
import type { Course, Student } from '../../domain/course/records';
import { compareRosters, type RosterChange } from '../../domain/rosterFormats/compareRosters';
import { useCourseRoster, useImportRoster } from '../../hooks/queries/roster';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/params';
import { RosterSourceFields } from './RosterSourceFields';
import { useRosterDraft } from './useRosterDraft';

const CHANGE_TONES: Record<RosterChange['kind'], Tone> = {
  joins: 'good',
  leaves: 'bad',
  renamed: 'caution',
};

function ChangeRow({ change }: { change: RosterChange }) {
  const { t } = useLocale();
  const { kind, number, name, previousName } = change;
  return (
    <ListRow
      title={name}
      subtitle={previousName ? t('roster.import.previously', { number, previousName }) : number}
      trailing={<Tag tone={CHANGE_TONES[kind]} label={t(`roster.import.changes.${kind}`)} />}
    />
  );
}

function ImportForm({ course, roster }: { course: Course; roster: Student[] }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { showSuccess } = useFeedback();
  const importRoster = useImportRoster(course.id);
  const draft = useRosterDraft();
  const { allowLeaving } = useUnsavedChangesGuard(!draft.isEmpty);
  const [keepsMissing, setKeepsMissing] = useState(false);

  const imported = draft.reading?.entries ?? roster;
  const comparison = useMemo(() => compareRosters(roster, imported), [roster, imported]);
  const leaving = keepsMissing ? [] : comparison.leaves;
  const changes = [...leaving, ...comparison.renamed, ...comparison.joins];
  const entries = keepsMissing ? [...imported, ...comparison.leaves] : imported;

  function handleSaved() {
    showSuccess(t('roster.import.saved'));
    allowLeaving();
    navigation.popTo('Roster', { courseId: course.id });
  }

  const header = (
    <>
      <RosterSourceFields draft={draft} />
      {draft.reading && roster.length > 0 && (
        <StatRow>
          <StatTile value={String(comparison.joins.length)} label={t('roster.import.joining')} />
          <StatTile value={String(leaving.length)} label={t('roster.import.leaving')} />
          <StatTile
            value={String(roster.length - leaving.length)}
            label={t('roster.import.staying')}
          />
        </StatRow>
      )}
      {comparison.leaves.length > 0 && (
        <Card>
          <SwitchRow
            label={t('roster.import.keepMissing', { count: comparison.leaves.length })}
            description={t('roster.import.resultsKept')}
            value={keepsMissing}
            onChange={setKeepsMissing}
          />
        </Card>
      )}
    </>
  );

  return (
    <>
      <PageList
        items={changes}
        getKey={change => change.number}
        renderItem={change => <ChangeRow change={change} />}
        header={header}
        emptyState={draft.reading && <Notice tone="good" message={t('roster.import.noChanges')} />}
      />
      <Dock
        title={t('courses.studentCount', { count: entries.length })}
        subtitle={draft.reading ? t('roster.import.afterSaving') : course.code}
      >
        <Button
          variant="gold"
          label={t('roster.import.save')}
          isDisabled={changes.length === 0}
          isLoading={importRoster.isPending}
          onPress={() => importRoster.mutate(entries, { onSuccess: handleSaved })}
        />
      </Dock>
    </>
  );
}

export function ImportRosterScreen({ route }: ScreenProps<'ImportRoster'>) {
  const { t } = useLocale();
  return (
    <DetailPage title={t('roster.import.title')}>
      <QueryView query={useCourseRoster(route.params.courseId)}>
        {data => <ImportForm {...data} />}
      </QueryView>
    </DetailPage>
  );
}
