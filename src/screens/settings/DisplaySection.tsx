import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { type Language, LANGUAGES } from '../../domain/common/language';
import { useLocale } from '../../hooks/useLocale';
import { usePreference } from '../../hooks/usePreference';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplaySection() {
  const { t, language } = useLocale();
  const [, setLanguage] = usePreference('language');
  const [appearance, setAppearance] = usePreference('appearance');
  return (
    <>
      <SectionHeading title={t('settings.display.title')} />
      <Card className="gap-4">
        <Field label={t('settings.display.language')}>
          <SegmentedControl<Language>
            label={t('settings.display.language')}
            options={LANGUAGES.map(value => ({
              value,
              label: t(`settings.display.languages.${value}`),
            }))}
            value={language}
            onChange={setLanguage}
          />
        </Field>
        <Field label={t('settings.display.appearance')}>
          <SegmentedControl
            label={t('settings.display.appearance')}
            options={APPEARANCES.map(value => ({
              value,
              label: t(`settings.display.appearances.${value}`),
            }))}
            value={appearance}
            onChange={setAppearance}
          />
        </Field>
      </Card>
    </>
  );
}
