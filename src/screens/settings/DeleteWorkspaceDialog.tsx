import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import type { DeletionScope } from '../../hooks/queries/account';
import { useSyncStatus } from '../../hooks/queries/sync';
import { useLocale } from '../../hooks/useLocale';

const WORKSPACE_SCOPES = ['device', 'everywhere'] as const;

function UnsyncedNotice() {
  const { t } = useLocale();
  const { isEnabled, waitingCount } = useSyncStatus();
  if (!isEnabled) return <Notice tone="caution" message={t('settings.deletion.syncOff')} />;
  if (waitingCount === 0) return <Notice tone="good" message={t('settings.deletion.allSynced')} />;
  return (
    <Notice tone="caution" message={t('settings.deletion.unsynced', { count: waitingCount })} />
  );
}

interface DeleteWorkspaceDialogProps {
  onChoose(scope: DeletionScope): void;
  onClose(): void;
}

export function DeleteWorkspaceDialog({ onChoose, onClose }: DeleteWorkspaceDialogProps) {
  const { t } = useLocale();
  const [chosenScope, setChosenScope] = useState<DeletionScope>('device');
  const title = t('settings.deletion.deleteWorkspace');
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Button
          className="grow"
          label={t('common.continue')}
          onPress={() => onChoose(chosenScope)}
        />
      }
    >
      <View role="radiogroup" aria-label={title}>
        {WORKSPACE_SCOPES.map(scope => (
          <ChoiceRow
            key={scope}
            kind="radio"
            label={t(`settings.deletion.${scope}.label`)}
            description={t(`settings.deletion.${scope}.description`)}
            isChecked={scope === chosenScope}
            onPress={() => setChosenScope(scope)}
          />
        ))}
      </View>
      {chosenScope === 'device' ? (
        <UnsyncedNotice />
      ) : (
        <Notice tone="caution" message={t('settings.deletion.onlyBackups')} />
      )}
    </Dialog>
  );
}
