import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { toggleItem } from '../../../domain/common/collections';
import { useLocale } from '../../../hooks/useLocale';
import type { ExamFormProps } from '../ExamDetailsFields';

interface AvoidedExamsFieldProps extends ExamFormProps {
  avoidedExamIds: string[];
  onChange(avoidedExamIds: string[]): void;
}

export function AvoidedExamsField({
  pool,
  existing,
  avoidedExamIds,
  onChange,
}: AvoidedExamsFieldProps) {
  const { t } = useLocale();
  const otherExams = pool.exams.filter(
    ({ id }) => id !== existing?.exam.id && pool.questionIdsByExamId.get(id)?.length,
  );
  if (otherExams.length === 0) return null;
  return (
    <Field label={t('exams.builder.avoid')} className="mt-1">
      <View
        role="group"
        aria-label={t('exams.builder.avoid')}
        className="flex-row flex-wrap gap-x-2"
      >
        {otherExams.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={avoidedExamIds.includes(id)}
            onPress={() => onChange(toggleItem(avoidedExamIds, id))}
          />
        ))}
      </View>
    </Field>
  );
}
