import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { toCourseOption } from '../../components/CourseSelector';
import { Dialog } from '../../components/Dialog';
import { SelectField } from '../../components/SelectField';
import { useCopyQuestions } from '../../hooks/queries/bank';
import { useCourseList } from '../../hooks/queries/courses';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import type { SelectionDialogProps } from './SelectionBar';

export function CopyQuestionsDialog({ bank, questions, onFinish, onClose }: SelectionDialogProps) {
  const { t } = useLocale();
  const { showSuccess } = useFeedback();
  const copyQuestions = useCopyQuestions();
  const otherCourses = useCourseList().data?.filter(({ id }) => id !== bank.course.id) ?? [];
  const [targetId, setTargetId] = useState<string | null>(null);
  const targetCourse = otherCourses.find(({ id }) => id === targetId) ?? otherCourses.at(0);

  if (!targetCourse) {
    return (
      <Dialog title={t('bank.copy.title')} onClose={onClose}>
        <AppText color="muted">{t('bank.copy.noOtherCourse')}</AppText>
      </Dialog>
    );
  }
  const handleCopied = () => {
    showSuccess(t('bank.copy.done', { count: questions.length, code: targetCourse.code }));
    onFinish();
  };
  return (
    <Dialog
      title={t('bank.copy.title')}
      onClose={onClose}
      actions={
        <Button
          className="grow"
          label={t('bank.copy.confirm', { count: questions.length })}
          isLoading={copyQuestions.isPending}
          onPress={() =>
            copyQuestions.mutate({ questions, targetCourse }, { onSuccess: handleCopied })
          }
        />
      }
    >
      <SelectField<string>
        label={t('courses.course')}
        hint={t('bank.copy.hint', { weekCount: targetCourse.weekCount })}
        options={otherCourses.map(toCourseOption)}
        value={targetCourse.id}
        onChange={setTargetId}
      />
    </Dialog>
  );
}
