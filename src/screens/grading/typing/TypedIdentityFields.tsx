import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Field, getFieldBoxClassName } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Touchable } from '../../../components/Touchable';
import type { Booklet } from '../../../domain/exam/records';
import { useLocale } from '../../../hooks/useLocale';
import type { SheetProps } from '../sheet/editableSheet';
import { StudentDialog } from '../sheet/StudentDialog';

interface TypedIdentityFieldsProps extends SheetProps {
  booklets: Booklet[];
  showsErrors: boolean;
}

export function TypedIdentityFields({ sheet, booklets, showsErrors }: TypedIdentityFieldsProps) {
  const { t } = useLocale();
  const [isChoosingStudent, setIsChoosingStudent] = useState(false);
  const { studentNumber, booklet } = sheet.result;
  const studentLabel = t('grading.student.label');
  const studentText =
    [sheet.student?.name, studentNumber].filter(Boolean).join(' · ') || t('common.choose');
  const studentError =
    showsErrors && studentNumber === '' ? t('grading.typing.studentRequired') : undefined;
  return (
    <>
      <Field label={studentLabel} error={studentError}>
        <Touchable
          aria-label={`${studentLabel}: ${studentText}`}
          onPress={() => setIsChoosingStudent(true)}
          className={getFieldBoxClassName(studentError !== undefined)}
        >
          <AppText color={studentNumber ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
            {studentText}
          </AppText>
          <Icon icon={ChevronDown} size={18} />
        </Touchable>
      </Field>
      {booklets.length > 1 && (
        <Field
          label={t('grading.bookletLabel')}
          error={showsErrors && !booklet ? t('grading.typing.bookletRequired') : undefined}
        >
          <SegmentedControl
            label={t('grading.bookletLabel')}
            options={booklets.map(({ letter }) => ({ value: letter, label: letter }))}
            value={booklet}
            onChange={letter => sheet.applyEdit({ kind: 'booklet', booklet: letter })}
          />
        </Field>
      )}
      {isChoosingStudent && (
        <StudentDialog
          gradedExam={sheet.gradedExam}
          onSelect={number => sheet.applyEdit({ kind: 'number', studentNumber: number })}
          onClose={() => setIsChoosingStudent(false)}
        />
      )}
    </>
  );
}
