import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { useBackupState } from '../../../hooks/queries/backup';
import { useLocale } from '../../../hooks/useLocale';
import { RecoveryCodeText, RecoveryCodeView } from './RecoveryCodeView';

export function RecoveryCodeRow({ subtitle }: { subtitle: string }) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const [currentCode, ...earlierCodes] = useBackupState().data?.recoveryCodes ?? [];
  return (
    <>
      <ListRow
        variant="flat"
        icon={KeyRound}
        title={t('sync.code.title')}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && currentCode !== undefined && (
        <Dialog title={t('sync.code.title')} onClose={() => setIsOpen(false)}>
          <AppText color="muted">{t('sync.code.showMessage')}</AppText>
          <RecoveryCodeView code={currentCode} />
          {earlierCodes.length > 0 && <AppText color="muted">{t('sync.code.earlier')}</AppText>}
          {earlierCodes.map(code => (
            <RecoveryCodeText key={code} code={code} />
          ))}
        </Dialog>
      )}
    </>
  );
}
