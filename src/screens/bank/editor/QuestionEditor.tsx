import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import { Platform, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DetailPage } from '../../../components/DetailPage';
import { Dock } from '../../../components/Dock';
import { IconButton } from '../../../components/IconButton';
import { PageScroll } from '../../../components/PageScroll';
import { QuestionHistory } from '../../../components/QuestionHistory';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useLocale } from '../../../hooks/useLocale';
import { UnsavedPicturesContext } from '../../../hooks/usePictureUris';
import { useQuestionActions } from '../useQuestionActions';
import { ContentFields } from './ContentFields';
import { DetailFields } from './DetailFields';
import { EditorContext } from './editorContext';
import { EditorPreview } from './EditorPreview';
import { IssueStrip } from './IssueStrip';
import { SymbolRow } from './SymbolRow';
import { type QuestionFormOptions, useQuestionForm } from './useQuestionForm';

export function QuestionEditor({ title, ...options }: QuestionFormOptions & { title: string }) {
  const { bank, existing } = options;
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const { openDuplicate, confirmDeletion } = useQuestionActions();
  const state = useQuestionForm(options);

  const symbolRow = <SymbolRow onInsert={state.insertSnippet} onAddPicture={state.addPicture} />;
  const history = existing && (
    <QuestionHistory
      statistics={bank.statistics.get(existing.id)}
      onOpenExam={examId => navigation.navigate('Analysis', { examId })}
    />
  );
  const titleActions = existing && (
    <>
      <IconButton
        icon={CopyPlus}
        label={t('bank.duplicateQuestion')}
        onPress={() => openDuplicate(existing.id)}
      />
      <IconButton
        icon={Trash}
        label={t('common.delete')}
        onPress={() => confirmDeletion([existing.id], state.closeEditor)}
      />
    </>
  );

  return (
    <DetailPage title={title} width="wide" actions={titleActions}>
      <EditorContext value={state.editor}>
        <UnsavedPicturesContext value={state.unsavedPictures}>
          {isWide && symbolRow}
          <View className="w-full max-w-[1112px] flex-1 flex-row self-center">
            <View key={state.savedCount} className="flex-1">
              <PageScroll>
                <ContentFields focusesStem={!existing && (isWide || state.savedCount > 0)} />
                {!isWide && <EditorPreview />}
                <DetailFields />
                {!isWide && history}
              </PageScroll>
            </View>
            {isWide && (
              <View className="w-[44%]">
                <PageScroll>
                  <EditorPreview />
                  {history}
                  {Platform.OS === 'web' && (
                    <AppText variant="small" color="muted">
                      {t('bank.editor.shortcuts')}
                    </AppText>
                  )}
                </PageScroll>
              </View>
            )}
          </View>
          <IssueStrip />
          {!isWide && symbolRow}
        </UnsavedPicturesContext>
      </EditorContext>
      <Dock title={isWide ? bank.course.code : undefined} subtitle={bank.course.name}>
        {!existing && (
          <Button
            variant="outlineOnDock"
            className="shrink"
            label={t('bank.editor.saveAndAddAnother')}
            isDisabled={state.isSaving}
            onPress={state.saveAndAddAnother}
          />
        )}
        <Button
          variant="gold"
          className={isWide ? 'min-w-40' : 'grow'}
          label={t('common.save')}
          isLoading={state.isSaving}
          onPress={state.saveAndClose}
        />
      </Dock>
    </DetailPage>
  );
}
