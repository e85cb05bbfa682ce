import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { indexByStudentNumber } from '../../../domain/course/roster';
import { findNumberDoubt } from '../../../domain/grading/doubts';
import { getNormalizedNumber } from '../../../domain/grading/gradeExam';
import { suggestStudents } from '../../../domain/grading/missingStudents';
import { UNREAD_CHARACTER } from '../../../domain/sheet/interpretReading';
import { useLocale } from '../../../hooks/useLocale';
import { AddToRosterDialog } from './AddToRosterDialog';
import type { SheetProps } from './editableSheet';
import { FieldCrop } from './SheetCrop';
import { StudentDialog } from './StudentDialog';

/** Shows the handwritten name and number beside the students whose sheet this may be. */
export function NumberEditor({ sheet }: SheetProps) {
  const { t } = useLocale();
  const { gradedExam, result, student, doubts, pictures } = sheet;
  const [openDialog, setOpenDialog] = useState<'student' | 'roster' | null>(null);
  // Kept as they were first shown, so that the rows do not move after a tap.
  const [suggestions] = useState(() => suggestStudents(gradedExam, result.studentNumber));
  const currentNumber = getNormalizedNumber(result);
  const isNumberComplete = currentNumber !== '' && !currentNumber.includes(UNREAD_CHARACTER);
  const current = student ?? {
    number: result.studentNumber,
    name: t('grading.student.keepNumber'),
  };
  const choices = indexByStudentNumber([...suggestions, ...(isNumberComplete ? [current] : [])]);
  const setNumber = (studentNumber: string) => sheet.applyEdit({ kind: 'number', studentNumber });
  const closeDialog = () => setOpenDialog(null);
  const buttonProps = { variant: 'outline', size: 'compact', className: 'grow' } as const;

  return (
    <>
      <FieldCrop picture={pictures[0]} field="nameBox" />
      <View className="flex-row gap-3">
        {choices.size > 0 && (
          <View role="radiogroup" aria-label={t('grading.student.title')} className="flex-1">
            {[...choices].map(([normalizedNumber, { name, number }]) => (
              <ChoiceRow
                key={normalizedNumber}
                kind="radio"
                label={name}
                description={number}
                isChecked={!findNumberDoubt(doubts) && normalizedNumber === currentNumber}
                onPress={() => setNumber(number)}
              />
            ))}
          </View>
        )}
        <View className="w-2/5 items-end">
          <FieldCrop picture={pictures[0]} field="numberGrid" maxScale={3} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          label={t('grading.student.choose')}
          onPress={() => setOpenDialog('student')}
        />
        {student?.leftAt !== null && (
          <Button
            {...buttonProps}
            label={t('grading.student.addToRoster')}
            onPress={() => setOpenDialog('roster')}
          />
        )}
      </View>
      {openDialog === 'student' && (
        <StudentDialog
          gradedExam={gradedExam}
          picture={pictures[0]}
          onSelect={setNumber}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'roster' && <AddToRosterDialog sheet={sheet} onClose={closeDialog} />}
    </>
  );
}
