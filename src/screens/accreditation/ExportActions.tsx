import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import type { Accreditation } from '../../domain/accreditation/courseAccreditation';
import { useExportAccreditation } from '../../hooks/queries/accreditation';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLocale } from '../../hooks/useLocale';

const FORMATS = [
  { format: 'pdf', icon: FileText },
  { format: 'zip', icon: FileArchive },
  { format: 'csv', icon: FileSpreadsheet },
] as const;

/** Three buttons on a wide screen, and a menu on a phone. Disabled while `accreditation` loads. */
export function ExportActions({ accreditation }: { accreditation?: Accreditation | null }) {
  const { t } = useLocale();
  const isWide = useIsWideLayout();
  const exportAccreditation = useExportAccreditation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = FORMATS.map(({ format, icon }) => ({
    icon,
    label: t(`accreditation.export.${format}.label`),
    description: t(`accreditation.export.${format}.description`),
    onPress: () => accreditation && exportAccreditation(accreditation, format),
  }));

  if (isWide) {
    return actions
      .map(({ label, onPress }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'primary' : 'outline'}
          size="compact"
          label={label}
          isDisabled={!accreditation}
          onPress={onPress}
        />
      ))
      .reverse();
  }
  return (
    <>
      <IconButton
        variant="primary"
        icon={Share}
        label={t('common.export')}
        isDisabled={!accreditation}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionMenu
          title={t('common.export')}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
