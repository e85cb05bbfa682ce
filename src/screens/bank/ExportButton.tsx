import FileCode from 'lucide-react-native/icons/file-code';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import type { QuestionBank } from '../../domain/bank/questionBank';
import type { Question } from '../../domain/bank/records';
import { useExportBank } from '../../hooks/queries/bankFiles';
import { useLocale } from '../../hooks/useLocale';

const FORMATS = [
  { format: 'xml', icon: FileCode },
  { format: 'csv', icon: FileSpreadsheet },
] as const;

interface ExportButtonProps {
  bank: QuestionBank;
  questions: Question[];
  variant?: 'onDock';
}

export function ExportButton({
  bank: { course, outcomes },
  questions,
  variant,
}: ExportButtonProps) {
  const { t } = useLocale();
  const exportBank = useExportBank();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Share}
        variant={variant}
        label={t('common.export')}
        isDisabled={questions.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionMenu
          title={t('bank.export.title', { count: questions.length })}
          onClose={() => setIsOpen(false)}
          actions={FORMATS.map(({ format, icon }) => ({
            icon,
            label: t(`bank.export.${format}.label`),
            description: t(`bank.export.${format}.description`),
            onPress: () => exportBank(course.code, { questions, outcomes, format }),
          }))}
        />
      )}
    </>
  );
}
