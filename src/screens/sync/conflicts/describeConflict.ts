import { isParentKind, type RecordKey, type RecordVersion } from '../../../domain/sync/records';
import type { RecordKind } from '../../../domain/workspace/recordKinds';
import type { useLocale } from '../../../hooks/useLocale';
import type { LoggedConflict } from '../../../services/sync/loadConflictLog';
import { courseDescribers } from './courseDescribers';
import { examDescribers } from './examDescribers';
import type { DescribedField, DescriberContext, RecordDescription } from './recordDescribers';

export interface VersionDescription {
  editedAt?: number;
  note?: string;
  fields: DescribedField[];
}

const DESCRIBERS = { ...courseDescribers, ...examDescribers };

function getKindLabel(kind: RecordKind, { t }: DescriberContext): string {
  return t(`sync.conflicts.kinds.${kind}`, { defaultValue: t('sync.conflicts.kinds.other') });
}

function describeRecord(
  kind: RecordKind,
  record: unknown,
  context: DescriberContext,
): RecordDescription {
  const describe = DESCRIBERS[kind];
  return record && describe ? describe(record as never, context) : { fields: [] };
}

function describeVersion({ kind, body }: RecordVersion, context: DescriberContext) {
  return describeRecord(kind, JSON.parse(body ?? 'null'), context);
}

/** Returns each side's values for the fields in which the two differ. */
function selectDifferences(first: DescribedField[], second: DescribedField[]): DescribedField[][] {
  const sides = [new Map(first), new Map(second)];
  const labels = [...new Set([...sides[0].keys(), ...sides[1].keys()])];
  const changedLabels = labels.filter(label => sides[0].get(label) !== sides[1].get(label));
  return sides.map(side => changedLabels.map(label => [label, side.get(label)]));
}

function describeEdit({ group, current }: LoggedConflict, context: DescriberContext) {
  const { t } = context;
  const { discarded } = group.entries[0];
  const kept = describeRecord(discarded.kind, current, context);
  const lost = describeVersion(discarded, context);
  const areBothLive = current !== null && discarded.state === 'live';
  const [keptFields, lostFields] = areBothLive
    ? selectDifferences(kept.fields, lost.fields)
    : [kept.fields, lost.fields].map(fields => fields.filter(([, value]) => value));

  function describeSide(isLive: boolean, fields: DescribedField[]): VersionDescription {
    if (!isLive) return { note: t('sync.conflicts.deleted'), fields: [] };
    const isAlike = areBothLive && fields.length === 0;
    return { fields, note: isAlike ? t('sync.conflicts.alike') : undefined };
  }
  return {
    name: kept.name ?? lost.name,
    current: { ...describeSide(current !== null, keptFields), editedAt: current?.updatedAt },
    discarded: {
      ...describeSide(discarded.state === 'live', lostFields),
      editedAt: discarded.updatedAt,
    },
    restoreLabel: t(
      discarded.state === 'live' ? 'sync.conflicts.restore' : 'sync.conflicts.deleteAgain',
    ),
  };
}

function describeDeletedParent(
  { group }: LoggedConflict,
  parent: RecordKey,
  context: DescriberContext,
) {
  const { t, findRecord } = context;
  const edits = group.entries.filter(entry => entry.cause === 'editInDeletedParent');
  // A scan adds a result and its picture; the result says more.
  const namedEdits = edits.filter(entry => entry.discarded.kind !== 'file');
  const fields = (namedEdits.length > 0 ? namedEdits : edits).map(
    ({ discarded }): DescribedField => [
      getKindLabel(discarded.kind, context),
      describeVersion(discarded, context).name ?? t('sync.conflicts.changed'),
    ],
  );
  return {
    name: describeRecord(parent.kind, findRecord(parent.kind, parent.id), context).name,
    current: { note: t('sync.conflicts.deleted'), fields: [] },
    discarded: { note: t('sync.conflicts.editedMeanwhile'), fields },
    restoreLabel: t(
      parent.kind === 'course' ? 'sync.conflicts.restoreCourse' : 'sync.conflicts.restoreExam',
    ),
  };
}

/** Puts both sides of a conflict in the words that the rest of the app uses. */
export function describeConflict(conflict: LoggedConflict, locale: ReturnType<typeof useLocale>) {
  const { findRecord, group } = conflict;
  const context = { ...locale, findRecord };
  const { courseId, examId, ...first } = group.entries[0].discarded;
  const kind = group.deletedParent?.kind ?? first.kind;
  const kindLabel = getKindLabel(kind, context);
  const { name, ...sides } = group.deletedParent
    ? describeDeletedParent(conflict, group.deletedParent, context)
    : describeEdit(conflict, context);

  const path = [
    kind !== 'course' && findRecord('course', courseId)?.code,
    !isParentKind(kind) && findRecord('exam', examId)?.name,
    name && kindLabel,
  ];
  return { ...sides, name: name || kindLabel, context: path.filter(Boolean).join(' · ') };
}
