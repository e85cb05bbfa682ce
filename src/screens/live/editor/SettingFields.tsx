import { useController } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Field } from '../../../components/Field';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { LANGUAGES } from '../../../domain/common/language';
import { SCORE_VISIBILITIES } from '../../../domain/live/records';
import { useLocale } from '../../../hooks/useLocale';
import type { ActivityControl } from './activityControl';

export function ScoreVisibilityField({ control }: { control: ActivityControl }) {
  const { t } = useLocale();
  const { field } = useController({ control, name: 'scoreVisibility' });
  const label = t('live.visibility.label');
  return (
    <Field label={label}>
      <Card role="radiogroup" aria-label={label} isPadded={false} className="px-4 py-2">
        {SCORE_VISIBILITIES.map(visibility => (
          <ChoiceRow
            key={visibility}
            kind="radio"
            label={t(`live.visibility.${visibility}.label`)}
            description={t(`live.visibility.${visibility}.description`)}
            isChecked={field.value === visibility}
            onPress={() => field.onChange(visibility)}
          />
        ))}
      </Card>
    </Field>
  );
}

export function LanguageField({ control }: { control: ActivityControl }) {
  const { t } = useLocale();
  const { field } = useController({ control, name: 'language' });
  const label = t('live.cloud.language');
  return (
    <Field label={label} hint={t('live.cloud.languageHint')}>
      <SegmentedControl
        label={label}
        options={LANGUAGES.map(value => ({ value, label: t(`live.cloud.languages.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
