import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/FormTextField';
import type { KeyOnlyFormInput } from '../../../domain/exam/keyOnly/keyOnlyForm';
import { parseKeyText } from '../../../domain/exam/keyOnly/parseKeyText';
import { BOOKLET_LETTERS } from '../../../domain/exam/records';
import { useLocale } from '../../../hooks/useLocale';

export function BookletKeyFields({ bookletIndex }: { bookletIndex: number }) {
  const { t } = useLocale();
  const { control } = useFormContext<KeyOnlyFormInput>();
  const [{ key, order }, optionCount] = useWatch({
    control,
    name: [`booklets.${bookletIndex}`, 'optionCount'],
  });
  const letter = BOOKLET_LETTERS[bookletIndex];
  const parsedKey = parseKeyText(key, optionCount);
  const hasOrder = order.trim() !== '';

  function getKeyHint(): string {
    if (!parsedKey.ok) return t(`exams.keyOnly.errors.${parsedKey.cause}`, { ...parsedKey });
    const count = parsedKey.value.length;
    if (count > 0) return t('exams.keyOnly.answerCount', { count });
    return t(hasOrder ? 'exams.keyOnly.derivedKeyHint' : 'exams.keyOnly.keyHint');
  }

  return (
    <Card className="gap-3">
      <FormTextField
        control={control}
        name={`booklets.${bookletIndex}.key`}
        label={t('exams.keyOnly.key', { letter })}
        hint={getKeyHint()}
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {bookletIndex > 0 && (
        <FormTextField
          control={control}
          name={`booklets.${bookletIndex}.order`}
          label={t('exams.keyOnly.order', { letter })}
          hint={t(hasOrder ? 'exams.keyOnly.optionOrderHint' : 'exams.keyOnly.orderHint')}
          multiline
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </Card>
  );
}
