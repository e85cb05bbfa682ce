import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PageColumn } from '../../../components/PageColumn';
import { useLocale } from '../../../hooks/useLocale';
import { useEditor } from './editorContext';

const FIELD_LABEL_KEYS = {
  stem: 'bank.editor.stem',
  options: 'bank.editor.options',
  optionKey: 'bank.editor.key',
  trueFalseKey: 'bank.editor.key',
  acceptedAnswers: 'bank.editor.acceptedAnswers',
  topic: 'questions.fields.topic',
  week: 'questions.fields.week',
  points: 'questions.fields.points',
} as const;

/** Names the fields that refused a save, since their errors may be scrolled out of view. */
export function IssueStrip() {
  const { t } = useLocale();
  const { errors } = useFormState({ control: useEditor().form.control });
  const labels = Object.entries(FIELD_LABEL_KEYS).flatMap(([name, key]) =>
    name in errors ? t(key) : [],
  );
  if (labels.length === 0) return null;
  return (
    <View className="bg-bad-tint py-2">
      <PageColumn>
        <AppText variant="smallStrong" color="bad">
          {t('bank.editor.notSaved', { fields: labels.join(', ') })}
        </AppText>
      </PageColumn>
    </View>
  );
}
