import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DetailPage } from '../../../components/DetailPage';
import { Dock } from '../../../components/Dock';
import { FormTextField } from '../../../components/FormTextField';
import { PageScroll } from '../../../components/PageScroll';
import { useSaveDraft, useStartActivity } from '../../../hooks/queries/live';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import type { DraftInput } from '../../../services/live/activities';
import { PromptItems } from './PromptItems';
import { QuizItems } from './QuizItems';
import { LanguageField, ScoreVisibilityField } from './SettingFields';
import { useActivityForm } from './useActivityForm';

export function ActivityEditor({ draft, actions }: { draft: DraftInput; actions?: ReactNode }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const saveDraft = useSaveDraft();
  const startActivity = useStartActivity();
  const { kind } = draft.definition;
  // Starting saves the draft first, so the form is clean again after a start that failed.
  const { control, isDirty, createSubmitHandler } = useActivityForm(
    draft.definition,
    startActivity.variables?.definition,
  );
  const { allowLeaving } = useUnsavedChangesGuard(isDirty);

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <DetailPage title={t(`live.kinds.${kind}`)} actions={actions}>
      <PageScroll>
        <FormTextField
          control={control}
          name="title"
          label={t('live.editor.title')}
          placeholder={t(`live.editor.titleExamples.${kind}`)}
        />
        {kind === 'quiz' ? (
          <>
            <ScoreVisibilityField control={control} />
            <QuizItems control={control} courseId={draft.courseId} />
          </>
        ) : (
          <PromptItems control={control} kind={kind} />
        )}
        {kind === 'cloud' && <LanguageField control={control} />}
        <AppText variant="caption" color="muted" className="mt-2">
          {t('live.editor.privacy')}
        </AppText>
      </PageScroll>
      <Dock>
        <Button
          variant="outlineOnDock"
          label={t('live.editor.saveDraft')}
          isDisabled={startActivity.isPending}
          isLoading={saveDraft.isPending}
          onPress={createSubmitHandler(definition =>
            saveDraft.mutate({ ...draft, definition }, { onSuccess: closeEditor }),
          )}
        />
        <Button
          variant="gold"
          className="grow"
          icon={Play}
          label={t('live.editor.start')}
          isLoading={startActivity.isPending}
          onPress={createSubmitHandler(definition =>
            startActivity.mutate({ ...draft, definition }),
          )}
        />
      </Dock>
    </DetailPage>
  );
}
