import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Tag } from '../../../components/Tag';
import { createRosterSearch } from '../../../domain/course/roster';
import { isSameStudentNumber, studentNumberSchema } from '../../../domain/course/studentNumber';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { listMissingStudents } from '../../../domain/grading/missingStudents';
import type { DisplayedPicture } from '../../../hooks/queries/grading';
import { useLocale } from '../../../hooks/useLocale';
import { FieldCrop } from './SheetCrop';

const MAX_VISIBLE_STUDENTS = 30;

interface StudentDialogProps {
  gradedExam: GradedExam;
  picture?: DisplayedPicture;
  onSelect(studentNumber: string): unknown;
  onClose(): void;
}

/** Lists the roster, students without a result first. A number that is not on it can be typed. */
export function StudentDialog({ gradedExam, picture, onSelect, onClose }: StudentDialogProps) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const missingStudents = useMemo(
    () => new Set(listMissingStudents(gradedExam).map(({ student }) => student)),
    [gradedExam],
  );
  const { roster } = gradedExam;
  const searchRoster = useMemo(() => createRosterSearch(roster), [roster]);
  const matches = searchRoster(searchText).sort(
    (first, second) => Number(missingStudents.has(second)) - Number(missingStudents.has(first)),
  );
  const typedNumber = studentNumberSchema.safeParse(searchText).data ?? '';
  const isNewNumber =
    (roster.length === 0 ? typedNumber !== '' : /\d/.test(typedNumber)) &&
    !matches.some(({ number }) => isSameStudentNumber(number, typedNumber));
  const hiddenCount = matches.length - MAX_VISIBLE_STUDENTS;

  function selectNumber(studentNumber: string) {
    onClose();
    onSelect(studentNumber);
  }

  return (
    <Dialog title={t('grading.student.title')} onClose={onClose}>
      <FieldCrop picture={picture} field="nameBox" />
      <SearchField
        label={t(roster.length > 0 ? 'grading.student.search' : 'grading.student.number')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View className="-mx-4">
        {matches.slice(0, MAX_VISIBLE_STUDENTS).map(student => (
          <ListRow
            key={student.id}
            variant="flat"
            title={student.name}
            subtitle={student.number}
            trailing={
              !missingStudents.has(student) && <Tag label={t('grading.student.hasResult')} />
            }
            onPress={() => selectNumber(student.number)}
          />
        ))}
      </View>
      {hiddenCount > 0 && (
        <AppText variant="small" color="muted">
          {t('common.moreMatches', { count: hiddenCount })}
        </AppText>
      )}
      {matches.length === 0 && roster.length > 0 && (
        <AppText color="muted">{t('common.noMatches')}</AppText>
      )}
      {isNewNumber && (
        <Button
          variant="outline"
          label={t('grading.student.useNumber', { number: typedNumber })}
          onPress={() => selectNumber(typedNumber)}
        />
      )}
    </Dialog>
  );
}
