import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { AttendanceMark } from '../../../domain/attendance/records';
import { indexByStudentNumber, type RosterEntry } from '../../../domain/course/roster';
import { normalizeStudentNumber } from '../../../domain/course/studentNumber';
import { useLocale } from '../../../hooks/useLocale';

interface RefusedAttemptsProps {
  marks: readonly AttendanceMark[];
  entries: readonly RosterEntry[];
}

/** Devices that tried a second number. Names show only on request, as the class may see the screen. */
export function RefusedAttempts({ marks, entries }: RefusedAttemptsProps) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const flaggedMarks = marks.filter(mark => mark.refusedNumbers?.length);
  if (flaggedMarks.length === 0) return null;

  const entriesByNumber = indexByStudentNumber(entries);
  function describeStudent(number: string): string {
    const name = entriesByNumber.get(normalizeStudentNumber(number))?.name;
    return name ? `${name} (${number})` : number;
  }
  const lines = flaggedMarks.map(({ studentNumber, refusedNumbers = [] }) =>
    t('attendance.refused.line', {
      student: describeStudent(studentNumber),
      others: refusedNumbers.map(describeStudent).join(', '),
    }),
  );
  return (
    <Notice
      tone="caution"
      title={t('attendance.refused.title', { count: flaggedMarks.length })}
      message={isExpanded ? lines.join('\n') : undefined}
    >
      <Button
        variant="outline"
        size="compact"
        label={t(isExpanded ? 'attendance.refused.hide' : 'attendance.refused.show')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Notice>
  );
}
