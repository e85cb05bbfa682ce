import { useIsFocused } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PageColumn } from '../../components/PageColumn';
import type { QuestionBank } from '../../domain/bank/questionBank';
import type { Question } from '../../domain/bank/records';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useLocale } from '../../hooks/useLocale';
import { CopyQuestionsDialog } from './CopyQuestionsDialog';
import { ExportButton } from './ExportButton';
import { TagQuestionsDialog } from './TagQuestionsDialog';
import { useQuestionActions } from './useQuestionActions';

interface SelectionBarProps {
  bank: QuestionBank;
  questions: Question[];
  onFinish(): void;
}

export interface SelectionDialogProps extends SelectionBarProps {
  onClose(): void;
}

export function SelectionBar(props: SelectionBarProps) {
  const { bank, questions, onFinish } = props;
  const { t } = useLocale();
  const { confirmDeletion } = useQuestionActions();
  const [openDialog, setOpenDialog] = useState<'tag' | 'copy' | null>(null);
  const buttonProps = { variant: 'onDock', isDisabled: questions.length === 0 } as const;
  useAndroidBack(useIsFocused() ? onFinish : undefined);

  return (
    <PageColumn className="pt-3">
      <View className="flex-row items-center rounded-2xl bg-dock p-1">
        <IconButton variant="onDock" icon={X} label={t('bank.selection.stop')} onPress={onFinish} />
        <AppText aria-live="polite" variant="smallStrong" color="on-dock" className="flex-1">
          {t('bank.selection.count', { count: questions.length })}
        </AppText>
        <IconButton
          {...buttonProps}
          icon={Tag}
          label={t('bank.tag.action')}
          onPress={() => setOpenDialog('tag')}
        />
        <IconButton
          {...buttonProps}
          icon={Copy}
          label={t('bank.copy.title')}
          onPress={() => setOpenDialog('copy')}
        />
        <ExportButton variant="onDock" bank={bank} questions={questions} />
        <IconButton
          {...buttonProps}
          icon={Trash}
          label={t('common.delete')}
          onPress={() =>
            confirmDeletion(
              questions.map(({ id }) => id),
              onFinish,
            )
          }
        />
      </View>
      {openDialog === 'tag' && (
        <TagQuestionsDialog {...props} onClose={() => setOpenDialog(null)} />
      )}
      {openDialog === 'copy' && (
        <CopyQuestionsDialog {...props} onClose={() => setOpenDialog(null)} />
      )}
    </PageColumn>
  );
}
