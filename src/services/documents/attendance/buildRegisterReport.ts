import type { RegisterStatus } from '../../../domain/attendance/markedSession';
import { ATTENDANCE_STATUSES } from '../../../domain/attendance/records';
import type { Register, RegisterRow } from '../../../domain/attendance/register';
import { createRange } from '../../../domain/common/collections';
import type { Course } from '../../../domain/course/records';
import { listRegisterFigures } from '../../../i18n/describeAttendance';
import { formatDayAndTime } from '../../../i18n/formatDates';
import { formatRatio, NO_VALUE } from '../../../i18n/formatNumbers';
import type { DocumentContext } from '../documentContext';
import type { Report, ReportBlock, ReportCell, ReportColumn } from '../report/types';

/** What fits across a landscape page. Further sessions continue in another table. */
const MAX_SESSIONS_PER_TABLE = 28;
const MAX_PORTRAIT_SESSION_COUNT = 14;

type Locale = Pick<DocumentContext, 't' | 'language'>;

/** A table of `rows` with `columns` between each student's name and rate. */
function buildStudentTable(
  rows: readonly RegisterRow[],
  { t, language }: Locale,
  columns: ReportColumn[] = [],
  listCells: (row: RegisterRow) => ReportCell[] = () => [],
): ReportBlock {
  return {
    kind: 'table',
    columns: [
      { header: t('attendance.export.number'), weight: 5.2 },
      { header: t('attendance.export.name'), weight: 5.6 },
      ...columns,
      { header: t('attendance.status.present'), weight: 2.4, align: 'right' },
      { header: t('attendance.export.rate'), weight: 2.5, align: 'right' },
    ],
    rows: rows.map(row => {
      const { presentCount, sessionCount, ratio } = row.rate;
      const style = row.rate.isUnderMinimum ? ({ isBold: true, tone: 'bad' } as const) : {};
      const rateCell = { text: formatRatio(ratio, language), ...style };
      return [row.number, row.name, ...listCells(row), `${presentCount}/${sessionCount}`, rateCell];
    }),
  };
}

function buildGridTables({ sessions, rows }: Register, locale: Locale): ReportBlock[] {
  const { t } = locale;
  const statusCells: Record<RegisterStatus, ReportCell> = {
    present: { text: '✓', tone: 'muted' },
    absent: { text: t('attendance.export.absentLetter'), tone: 'bad', isBold: true },
    excused: { text: t('attendance.export.excusedLetter'), tone: 'caution', isBold: true },
    notEnrolled: { text: NO_VALUE, tone: 'muted' },
  };
  return createRange(Math.ceil(sessions.length / MAX_SESSIONS_PER_TABLE)).map(tableIndex => {
    const start = tableIndex * MAX_SESSIONS_PER_TABLE;
    const end = start + MAX_SESSIONS_PER_TABLE;
    return buildStudentTable(
      rows,
      locale,
      sessions.slice(start, end).map(({ week }) => ({ header: String(week), align: 'center' })),
      row => row.statuses.slice(start, end).map(status => statusCells[status]),
    );
  });
}

function buildSessionTable({ sessions, rows }: Register, { t, language }: Locale): ReportBlock {
  return {
    kind: 'table',
    columns: [
      { header: t('attendance.week') },
      { header: t('attendance.export.date'), weight: 3 },
      ...ATTENDANCE_STATUSES.map((status): ReportColumn => ({
        header: t(`attendance.status.${status}`),
        align: 'right',
      })),
    ],
    rows: sessions.map(({ week, startedAt }, index) => [
      String(week),
      formatDayAndTime(startedAt, language),
      ...ATTENDANCE_STATUSES.map(status =>
        String(rows.filter(row => row.statuses[index] === status).length),
      ),
    ]),
  };
}

export function buildRegisterReport(course: Course, register: Register, locale: Locale): Report {
  const { t } = locale;
  const { sessions, rows, minimumPercent } = register;
  const rowsUnderMinimum = rows.filter(row => row.rate.isUnderMinimum);
  const underMinimumLabel = t('attendance.register.underPercent', { percent: minimumPercent });
  return {
    title: t('attendance.register.title'),
    subtitle: [`${course.code} ${course.name}`, course.term].filter(Boolean).join(' · '),
    orientation: sessions.length > MAX_PORTRAIT_SESSION_COUNT ? 'landscape' : 'portrait',
    blocks: [
      {
        kind: 'figures',
        figures: [
          {
            value: String(rows.length),
            label: t('attendance.register.students', { count: rows.length }),
          },
          ...listRegisterFigures(register, locale),
        ],
      },
      { kind: 'heading', text: underMinimumLabel },
      rowsUnderMinimum.length > 0
        ? buildStudentTable(rowsUnderMinimum, locale)
        : { kind: 'paragraph', text: t('attendance.register.nobodyUnder') },
      { kind: 'heading', text: t('attendance.export.byWeek') },
      { kind: 'paragraph', text: t('attendance.export.legend'), tone: 'muted' },
      ...buildGridTables(register, locale),
      { kind: 'heading', text: t('attendance.sessions') },
      buildSessionTable(register, locale),
    ],
  };
}
