import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Dock } from '../../../components/Dock';
import { PageList } from '../../../components/PageList';
import { TextField } from '../../../components/TextField';
import type { ExamGeneration } from '../../../domain/exam/records';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { formatScore } from '../../../i18n/formatNumbers';
import { describeResult } from '../sheet/describeResult';
import { listSheetItems } from '../sheet/editableSheet';
import { useDraftSaving } from '../sheet/useDraftSaving';
import { TypedAnswerRow } from './TypedAnswerRow';
import { TypedIdentityFields } from './TypedIdentityFields';
import { useTypedSheet } from './useTypedSheet';

interface TypedSheetFormProps {
  gradedExam: GradedExam;
  generation: ExamGeneration;
  /** When given, the form is for this one student and closes after saving. */
  studentNumber: string | undefined;
  /** Shown until something is entered. */
  generationField: ReactNode;
  onSaved(): void;
}

export function TypedSheetForm({
  gradedExam,
  generation,
  studentNumber,
  generationField,
  onSaved,
}: TypedSheetFormProps) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const { showSuccess } = useFeedback();
  const [showsErrors, setShowsErrors] = useState(false);
  const { sheet, letters, lettersError, changeLetters, isDirty } = useTypedSheet(
    gradedExam,
    generation,
    studentNumber ?? '',
  );
  const { allowLeaving } = useUnsavedChangesGuard(isDirty);
  const { requestSave, isSaving, replacePrompt } = useDraftSaving(sheet, null, () => {
    showSuccess(t('grading.typing.saved', { name: describeResult(sheet, t).title }));
    allowLeaving();
    if (studentNumber) navigation.goBack();
    else onSaved();
  });
  const { result, score } = sheet;
  const answeredCount = result.answers.filter(answer =>
    answer.kind === 'written'
      ? answer.awardedPoints !== null
      : answer.kind === 'bubbles' && answer.markedIndexes.length > 0,
  ).length;
  const isValid = result.studentNumber !== '' && result.booklet !== null && !lettersError;
  const submitForm = () => (isValid ? requestSave() : setShowsErrors(true));

  return (
    <>
      <PageList
        gap={6}
        items={listSheetItems(sheet)}
        getKey={item => item.id}
        renderItem={(item, answerIndex) => (
          <TypedAnswerRow sheet={sheet} answerIndex={answerIndex} item={item} />
        )}
        header={
          <>
            {!isDirty && generationField}
            <TypedIdentityFields
              sheet={sheet}
              booklets={generation.booklets}
              showsErrors={showsErrors}
            />
            <TextField
              label={t('grading.typing.letters')}
              hint={t('grading.typing.lettersHint')}
              error={lettersError}
              value={letters}
              onChangeText={changeLetters}
              onSubmitEditing={submitForm}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </>
        }
      />
      <Dock
        title={result.booklet ? formatScore(score, language) : gradedExam.exam.name}
        subtitle={
          showsErrors && !isValid
            ? t('grading.typing.checkFields')
            : t('grading.typing.answered', {
                answered: answeredCount,
                total: result.answers.length,
              })
        }
      >
        <Button
          variant="gold"
          label={t(studentNumber ? 'common.save' : 'grading.saveAndNext')}
          isLoading={isSaving}
          onPress={submitForm}
        />
      </Dock>
      {replacePrompt}
    </>
  );
}
