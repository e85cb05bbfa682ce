import type { Register } from '../../../domain/attendance/register';
import { toIsoDate } from '../../../domain/common/time';
import type { DocumentContext } from '../documentContext';
import type { CsvCell } from '../encodeCsv';

/** The register as spreadsheet rows: a header, then one row for each student. */
export function buildRegisterTable(
  { sessions, rows, minimumPercent }: Register,
  { t }: Pick<DocumentContext, 't'>,
): CsvCell[][] {
  const statusLabels = {
    present: t('attendance.status.present'),
    absent: t('attendance.status.absent'),
    excused: t('attendance.status.excused'),
    notEnrolled: null,
  };
  const underMinimumLabel = t('attendance.export.yes');
  return [
    [
      t('classroom.studentNumber'),
      t('attendance.export.name'),
      ...sessions.map(
        ({ week, startedAt }) => `${t('common.week', { week })} (${toIsoDate(startedAt)})`,
      ),
      t('attendance.export.attended'),
      t('attendance.export.counted'),
      t('attendance.export.ratePercent'),
      t('attendance.register.underPercent', { percent: minimumPercent }),
    ],
    ...rows.map(({ number, name, statuses, rate }) => [
      number,
      name,
      ...statuses.map(status => statusLabels[status]),
      rate.presentCount,
      rate.sessionCount,
      rate.ratio === null ? null : Number((100 * rate.ratio).toFixed(1)),
      rate.isUnderMinimum ? underMinimumLabel : null,
    ]),
  ];
}
