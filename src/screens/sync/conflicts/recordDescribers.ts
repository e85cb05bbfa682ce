import { getStudentId } from '../../../domain/course/roster';
import type { RecordKind, RecordsByKind } from '../../../domain/workspace/recordKinds';
import type { useLocale } from '../../../hooks/useLocale';
import type { en } from '../../../locales/en';
import type { RecordLookup } from '../../../services/sync/loadConflictLog';

export type DescribedField = [label: string, value: string | undefined];

export interface RecordDescription {
  /** Absent for a kind of which a course or exam has only one. */
  name?: string;
  fields: DescribedField[];
}

export interface DescriberContext extends ReturnType<typeof useLocale> {
  findRecord: RecordLookup;
}

export type RecordDescribers = {
  [Kind in RecordKind]?: (
    record: RecordsByKind[Kind],
    context: DescriberContext,
  ) => RecordDescription;
};

type FieldName = keyof typeof en.sync.conflicts.fields;
type FieldValues = Partial<Record<FieldName, string | number | boolean | null>>;

/** Translates each name of `values` into its label, and each value into text. */
export function listFields({ t }: DescriberContext, values: FieldValues): DescribedField[] {
  return Object.entries(values).map(([name, value]) => {
    const label = t(`sync.conflicts.fields.${name as FieldName}`);
    if (typeof value !== 'boolean') return [label, String(value ?? '')];
    return [label, t(value ? 'sync.conflicts.yes' : 'sync.conflicts.no')];
  });
}

export function describeStudent(
  { findRecord }: DescriberContext,
  courseId: string,
  number: string,
) {
  const student = findRecord('student', getStudentId(courseId, number));
  return student ? `${student.name} (${number})` : number;
}
