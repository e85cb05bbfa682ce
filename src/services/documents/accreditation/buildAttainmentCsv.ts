import type { Attainment } from '../../../domain/accreditation/attainment';
import {
  type Accreditation,
  type CourseAccreditation,
  listMappedAttainments,
  listMappings,
  listOutcomeEvidence,
} from '../../../domain/accreditation/courseAccreditation';
import { toDecimal } from '../../../domain/common/points';
import type { DocumentContext } from '../documentContext';
import type { CsvCell } from '../encodeCsv';
import { encodeReportCsv } from '../report/encodeReportCsv';

const COLUMNS = [
  'course',
  'term',
  'type',
  'code',
  'outcome',
  'attainment',
  'students',
  'reached',
  'reachedShare',
  'targetScore',
  'targetShare',
  'status',
  'questions',
  'earnedPoints',
  'possiblePoints',
  'mapping',
  'evidence',
  'actions',
] as const;

type AttainmentRecord = Partial<Record<(typeof COLUMNS)[number], CsvCell>>;

function toPercent(ratio: number | null): number | null {
  return ratio === null ? null : Number((ratio * 100).toFixed(2));
}

function createRecord(
  { t }: DocumentContext,
  scope: Accreditation,
  attainment: Attainment,
): AttainmentRecord {
  const { outcome } = attainment;
  return {
    course: 'course' in scope ? scope.course.code : t('accreditation.scopes.program'),
    term: 'course' in scope ? scope.course.term : scope.term,
    type: t('outcomes.program.title'),
    code: outcome.code,
    outcome: outcome.text,
    attainment: toPercent(attainment.ratio),
    students: attainment.studentCount,
    reached: attainment.ratio === null ? null : attainment.reachedCount,
    reachedShare: toPercent(attainment.reachedRatio),
    targetScore: scope.target.scorePercent,
    targetShare: scope.target.studentPercent,
    status: t(`accreditation.status.${attainment.status}`),
    actions: scope.notesByOutcomeId.get(outcome.id),
  };
}

function listCourseRecords(context: DocumentContext, course: CourseAccreditation) {
  const learningRecords = course.learningAttainments.map(attainment => ({
    ...createRecord(context, course, attainment),
    type: context.t('outcomes.learning.title'),
    questions: attainment.items.length,
    earnedPoints: toDecimal(attainment.earnedPoints),
    possiblePoints: toDecimal(attainment.possiblePoints),
    mapping: listMappings(attainment.outcome, course)
      .map(({ programOutcome, weight }) => `${programOutcome.code} (${weight})`)
      .join(', '),
    evidence: listOutcomeEvidence(attainment.outcome.id, course).length,
  }));
  const programRecords = listMappedAttainments(course).map(attainment =>
    createRecord(context, course, attainment),
  );
  return [...learningRecords, ...programRecords];
}

/** One row for each outcome. The figures of an outcome that is not assessed are blank. */
export function buildAttainmentCsv(context: DocumentContext, scope: Accreditation): Uint8Array {
  const records: AttainmentRecord[] =
    'course' in scope
      ? listCourseRecords(context, scope)
      : [
          ...scope.programAttainments.map(attainment => createRecord(context, scope, attainment)),
          ...scope.courses.flatMap(course => listCourseRecords(context, course)),
        ];
  const rows = [
    COLUMNS.map(column => context.t(`accreditation.csv.${column}`)),
    ...records.map(record => COLUMNS.map(column => record[column] ?? null)),
  ];
  return encodeReportCsv(rows, context.language);
}
