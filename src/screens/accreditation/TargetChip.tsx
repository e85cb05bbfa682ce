import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ControlLabel } from '../../components/ControlLabel';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Stepper } from '../../components/Stepper';
import type { AttainmentTarget } from '../../domain/accreditation/attainmentTarget';
import { useSaveAttainmentTarget } from '../../hooks/queries/accreditation';
import { useLocale } from '../../hooks/useLocale';
import { formatTarget } from '../../i18n/describeAttainment';

interface TargetProps {
  target: AttainmentTarget;
  /** Omitted for the target across courses. */
  courseId?: string;
}

const TARGET_FIELDS = ['studentPercent', 'scorePercent'] as const;

function TargetDialog({ target, courseId, onClose }: TargetProps & { onClose(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const saveTarget = useSaveAttainmentTarget();
  const [draft, setDraft] = useState(target);
  return (
    <Dialog
      title={t('accreditation.target.title')}
      onClose={onClose}
      hasUnsavedChanges={TARGET_FIELDS.some(field => draft[field] !== target[field])}
      actions={
        <Button
          className="grow"
          label={t('common.save')}
          onPress={() => saveTarget.mutate({ ...draft, courseId }, { onSuccess: onClose })}
        />
      }
    >
      <AppText>{t('accreditation.target.rule', formatTarget(draft, locale))}</AppText>
      {TARGET_FIELDS.map(field => (
        <View key={field} className="flex-row items-center gap-3">
          <ControlLabel label={t(`accreditation.target.${field}`)} />
          <Stepper
            label={t(`accreditation.target.${field}`)}
            value={draft[field]}
            min={5}
            max={100}
            step={5}
            onChange={percent => setDraft({ ...draft, [field]: percent })}
          />
        </View>
      ))}
      <Notice
        tone="neutral"
        message={t(courseId ? 'accreditation.target.forCourse' : 'accreditation.target.forProgram')}
      />
    </Dialog>
  );
}

/** States the target, and opens a dialog to change it. */
export function TargetChip(props: TargetProps) {
  const locale = useLocale();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Chip
        label={locale.t('accreditation.target.summary', formatTarget(props.target, locale))}
        trailingIcon={Pencil}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <TargetDialog {...props} onClose={() => setIsEditing(false)} />}
    </>
  );
}
