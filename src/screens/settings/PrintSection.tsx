import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { MAX_INSTITUTION_LENGTH, PAPER_SIZES } from '../../domain/settings/records';
import { usePrintSettings, useSavePrintSettings } from '../../hooks/queries/settings';
import { useLocale } from '../../hooks/useLocale';

function InstitutionDialog({ savedName, onClose }: { savedName: string; onClose(): void }) {
  const { t } = useLocale();
  const [name, setName] = useState(savedName);
  const saveSettings = useSavePrintSettings();
  const submitName = () =>
    saveSettings.mutate({ institution: name.trim() }, { onSuccess: onClose });
  return (
    <Dialog
      title={t('settings.print.institution')}
      hasUnsavedChanges={name !== savedName}
      onClose={onClose}
      actions={<Button className="grow" label={t('common.save')} onPress={submitName} />}
    >
      <TextField
        autoFocus
        label={t('settings.print.institutionName')}
        hint={t('settings.print.institutionHint')}
        maxLength={MAX_INSTITUTION_LENGTH}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}

export function PrintSection() {
  const { t } = useLocale();
  const query = usePrintSettings();
  const saveSettings = useSavePrintSettings();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SectionHeading title={t('settings.print.title')} />
      <QueryView query={query} isInline>
        {settings => (
          <RowGroup>
            <ListRow
              variant="flat"
              icon={Landmark}
              title={t('settings.print.institution')}
              subtitle={settings.institution || t('settings.print.institutionHint')}
              onPress={() => setIsEditing(true)}
            />
            <Field label={t('settings.print.paperSize')} className="p-4">
              <SegmentedControl
                label={t('settings.print.paperSize')}
                options={PAPER_SIZES.map(value => ({
                  value,
                  label: t(`settings.print.paperSizes.${value}`),
                }))}
                value={settings.paperSize}
                onChange={paperSize => saveSettings.mutate({ paperSize })}
              />
            </Field>
          </RowGroup>
        )}
      </QueryView>
      {isEditing && query.data && (
        <InstitutionDialog savedName={query.data.institution} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
