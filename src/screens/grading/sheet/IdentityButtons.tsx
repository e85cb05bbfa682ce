import BookOpen from 'lucide-react-native/icons/book-open';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { useLocale } from '../../../hooks/useLocale';
import { BookletEditor } from './BookletEditor';
import type { SheetProps } from './editableSheet';
import { StudentDialog } from './StudentDialog';

/** Lets the instructor change a student or booklet that was read without any doubt. */
export function IdentityButtons({ sheet }: SheetProps) {
  const { t } = useLocale();
  const { gradedExam, result, pictures } = sheet;
  const [openDialog, setOpenDialog] = useState<'student' | 'booklet' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const bookletCount = gradedExam.answerKeysByGenerationId.get(result.generationId)
    ?.entriesByBooklet.size;
  const hasWrittenMarks = result.answers.some(
    answer => answer.kind === 'written' && answer.awardedPoints !== null,
  );
  const buttonProps = { variant: 'outline', size: 'compact', className: 'grow' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        icon={UserRound}
        label={t('grading.student.label')}
        accessibilityLabel={t('grading.student.change')}
        onPress={() => setOpenDialog('student')}
      />
      {bookletCount !== 1 && (
        <Button
          {...buttonProps}
          icon={BookOpen}
          label={t('grading.bookletLabel')}
          accessibilityLabel={t('grading.changeBooklet')}
          onPress={() => setOpenDialog('booklet')}
        />
      )}
      {openDialog === 'student' && (
        <StudentDialog
          gradedExam={gradedExam}
          picture={pictures[0]}
          onSelect={studentNumber => sheet.applyEdit({ kind: 'number', studentNumber })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'booklet' && (
        <Dialog
          title={t('grading.changeBooklet')}
          onClose={closeDialog}
          actions={<Button className="grow" label={t('common.done')} onPress={closeDialog} />}
        >
          {hasWrittenMarks && <Notice tone="caution" message={t('grading.bookletClearsMarks')} />}
          <BookletEditor sheet={sheet} />
        </Dialog>
      )}
    </View>
  );
}
