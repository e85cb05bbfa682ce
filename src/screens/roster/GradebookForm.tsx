import { type ReactNode, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PageList } from '../../components/PageList';
import { SectionHeading } from '../../components/SectionHeading';
import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import { parsePoints, toDecimal } from '../../domain/common/points';
import type { GradedExam } from '../../domain/grading/gradeExam';
import { detectColumns, listColumns } from '../../domain/rosterFormats/detectColumns';
import { fillGradebook, type UnfilledStudent } from '../../domain/rosterFormats/fillGradebook';
import {
  encodeGradebook,
  findExamColumn,
  type Gradebook,
} from '../../domain/rosterFormats/gradebook';
import { useExportFile } from '../../hooks/useExportFile';
import { useLocale } from '../../hooks/useLocale';
import { formatPoints } from '../../i18n/formatNumbers';
import { toColumnOption } from './toColumnOption';

interface GradebookFormProps {
  gradedExam: GradedExam;
  gradebook: Gradebook;
  fileName: string;
  fileRow: ReactNode;
}

const TEXT_EXTENSIONS = ['csv', 'xls', 'txt'] as const;

function UnfilledRow({ student }: { student: UnfilledStudent }) {
  const { t } = useLocale();
  return (
    <ListRow
      title={[student.name, student.number].filter(Boolean).join(' · ')}
      subtitle={t(`roster.gradebook.reasons.${student.reason}`)}
    />
  );
}

export function GradebookForm({ gradedExam, gradebook, fileName, fileRow }: GradebookFormProps) {
  const { t, language } = useLocale();
  const exportFile = useExportFile();
  const { exam, gradedResults } = gradedExam;
  const examMaxPoints = Math.max(...gradedResults.map(({ score }) => score.maxPoints));
  const [columns, setColumns] = useState(() => detectColumns(gradebook));
  const [gradeColumn, setGradeColumn] = useState(() => findExamColumn(gradebook, exam.name));
  const [typedMaxText, setTypedMaxText] = useState<string | null>(null);
  const maxText = typedMaxText ?? String(toDecimal(gradeColumn?.maxPoints ?? examMaxPoints));
  const maxPoints = parsePoints(maxText);
  const gradeColumns = gradebook.gradeColumns.filter(({ index }) => index !== columns.numberIndex);
  const gradeColumnIndex = gradeColumns.find(column => column === gradeColumn)?.index ?? null;

  const filled = useMemo(() => {
    if (columns.numberIndex === null || !maxPoints) return null;
    const choices = { columns, gradeColumnIndex, newHeading: exam.name, maxPoints };
    return fillGradebook(gradebook, gradedResults, choices);
  }, [gradebook, gradedResults, columns, gradeColumnIndex, exam.name, maxPoints]);

  function exportGradebook(rows: string[][]) {
    return exportFile({
      title: `${fileName.replace(/\.\w+$/, '')} ${exam.name}`,
      extension: TEXT_EXTENSIONS.find(suffix => fileName.toLowerCase().endsWith(suffix)) ?? 'csv',
      buildBytes: () => encodeGradebook(gradebook, rows),
    });
  }

  const header = (
    <>
      {fileRow}
      <SelectField
        label={t('roster.columns.numberIndex')}
        error={columns.numberIndex === null ? t('roster.failures.no-number-column') : undefined}
        options={listColumns(gradebook).map(column => toColumnOption(column, t))}
        value={columns.numberIndex}
        onChange={numberIndex => setColumns({ ...columns, numberIndex })}
      />
      <SelectField
        label={t('roster.gradebook.column')}
        options={[
          { value: null, label: t('roster.gradebook.newColumn', { name: exam.name }) },
          ...gradeColumns.map(({ index, title }) => ({ value: index, label: title })),
        ]}
        value={gradeColumnIndex}
        onChange={selectedIndex => {
          setGradeColumn(gradeColumns.find(({ index }) => index === selectedIndex));
          setTypedMaxText(null);
        }}
      />
      <TextField
        label={t('roster.gradebook.maxPoints')}
        hint={t(
          maxPoints === examMaxPoints ? 'roster.gradebook.unscaled' : 'roster.gradebook.scaled',
          { points: formatPoints(examMaxPoints, language) },
        )}
        error={maxPoints ? undefined : t('roster.gradebook.invalidMaxPoints')}
        inputMode="decimal"
        maxLength={7}
        value={maxText}
        onChangeText={setTypedMaxText}
      />
      {filled && filled.replacedCount > 0 && (
        <Notice
          tone="caution"
          message={t('roster.gradebook.replaced', { count: filled.replacedCount })}
        />
      )}
      {filled && filled.unfilledStudents.length > 0 && (
        <SectionHeading
          title={t('roster.gradebook.unfilled', { count: filled.unfilledStudents.length })}
        />
      )}
    </>
  );

  return (
    <>
      <PageList
        items={[...(filled?.unfilledStudents.entries() ?? [])]}
        getKey={([index]) => String(index)}
        renderItem={([, student]) => <UnfilledRow student={student} />}
        header={header}
        emptyState={filled && <Notice tone="good" message={t('roster.gradebook.allMatched')} />}
      />
      <Dock
        title={t('roster.gradebook.filled', { count: filled?.filledCount ?? 0 })}
        subtitle={exam.name}
      >
        <Button
          variant="gold"
          label={t('roster.gradebook.save')}
          isDisabled={!filled?.filledCount}
          onPress={() => filled && exportGradebook(filled.rows)}
        />
      </Dock>
    </>
  );
}
