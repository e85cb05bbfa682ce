import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Target from 'lucide-react-native/icons/target';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';

export function NoLearningOutcomesState({
  courseId,
  message,
}: {
  courseId: string;
  message?: string;
}) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Target}
      title={t('outcomes.empty.title')}
      message={message ?? t('outcomes.empty.message')}
    >
      <Button
        label={t('outcomes.learning.setUp')}
        onPress={() => navigation.navigate('Course', { courseId, segment: 'outcomes' })}
      />
    </EmptyState>
  );
}

export function NoProgramOutcomesState() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={GraduationCap}
      title={t('outcomes.program.emptyTitle')}
      message={t('outcomes.program.purpose')}
    >
      <Button
        label={t('outcomes.program.setUp')}
        onPress={() => navigation.navigate('ProgramOutcomes')}
      />
    </EmptyState>
  );
}
