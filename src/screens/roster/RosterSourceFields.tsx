import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { usePickRosterFile } from '../../hooks/queries/roster';
import { useLocale } from '../../hooks/useLocale';
import { describeRosterFailure } from '../../i18n/describeRosterFailure';
import { ColumnFields } from './ColumnFields';
import { SkippedRowsNotice } from './SkippedRowsNotice';
import type { RosterDraft } from './useRosterDraft';

/** Takes a class list as pasted text or a file, and reports how it is read. */
export function RosterSourceFields({ draft }: { draft: RosterDraft }) {
  const { t } = useLocale();
  const pickFile = usePickRosterFile();
  return (
    <>
      {draft.fileName === undefined ? (
        <TextField
          label={t('roster.source.paste')}
          placeholder={t('roster.source.example')}
          hint={draft.isEmpty ? t('roster.source.hint') : undefined}
          value={draft.text}
          onChangeText={draft.changeText}
          multiline
          numberOfLines={5}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <ListRow
          icon={FileSpreadsheet}
          title={draft.fileName}
          trailing={
            <IconButton
              icon={X}
              label={t('roster.source.removeFile')}
              onPress={() => draft.changeFile(null)}
            />
          }
        />
      )}
      {draft.isEmpty && (
        <Button
          variant="outline"
          icon={FileSpreadsheet}
          label={t('roster.source.chooseFile')}
          isLoading={pickFile.isPending}
          onPress={() => pickFile.mutate(undefined, { onSuccess: draft.changeFile })}
        />
      )}
      {draft.failure && <Notice tone="bad" message={describeRosterFailure(draft.failure, t)} />}
      <ColumnFields draft={draft} />
      {draft.reading && <SkippedRowsNotice rows={draft.reading.skippedRows} />}
    </>
  );
}
