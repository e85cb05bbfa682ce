import ChartColumn from 'lucide-react-native/icons/chart-column';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';

export function ResultShortcuts({ examId }: { examId: string }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <View className="flex-row gap-3">
      <Button
        className="flex-1"
        icon={ChartColumn}
        label={t('exams.links.analysis')}
        onPress={() => navigation.navigate('Analysis', { examId })}
      />
      <Button
        variant="gold"
        className="flex-1"
        icon={Trophy}
        label={t('exams.links.ranking')}
        onPress={() => navigation.navigate('ExamRanking', { examId })}
      />
    </View>
  );
}
