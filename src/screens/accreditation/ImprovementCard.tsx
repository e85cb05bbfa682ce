import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../domain/accreditation/records';
import { useSaveImprovementNote } from '../../hooks/queries/accreditation';
import { useLocale } from '../../hooks/useLocale';

interface NoteProps {
  outcomeId: string;
  /** Omitted for a program outcome. */
  courseId?: string;
  text?: string;
}

function NoteDialog({ outcomeId, courseId, text = '', onClose }: NoteProps & { onClose(): void }) {
  const { t } = useLocale();
  const saveNote = useSaveImprovementNote();
  const [draft, setDraft] = useState(text);
  const isTooLong = draft.length > MAX_NOTE_LENGTH;
  return (
    <Dialog
      title={t('accreditation.actions.title')}
      onClose={onClose}
      hasUnsavedChanges={draft !== text}
      actions={
        <Button
          className="grow"
          label={t('common.save')}
          isDisabled={isTooLong}
          onPress={() =>
            saveNote.mutate({ id: outcomeId, courseId, text: draft }, { onSuccess: onClose })
          }
        />
      }
    >
      <TextField
        label={t('accreditation.actions.label')}
        hint={t('accreditation.actions.hint')}
        error={isTooLong ? t('common.validation.tooLong') : undefined}
        multiline
        numberOfLines={7}
        value={draft}
        onChangeText={setDraft}
      />
    </Dialog>
  );
}

export function ImprovementCard(props: NoteProps) {
  const { t } = useLocale();
  const [isEditing, setIsEditing] = useState(false);
  const { text } = props;
  return (
    <>
      <Card className="gap-3">
        <AppText color={text ? 'ink' : 'muted'}>{text ?? t('accreditation.actions.empty')}</AppText>
        <Button
          variant="outline"
          size="compact"
          icon={NotebookPen}
          label={t(text ? 'accreditation.actions.edit' : 'accreditation.actions.add')}
          onPress={() => setIsEditing(true)}
        />
      </Card>
      {isEditing && <NoteDialog {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
