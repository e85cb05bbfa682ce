import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { listItemSets, sumPoints } from '../../../domain/exam/items';
import type { ExamGeneration } from '../../../domain/exam/records';
import type { GradedExam } from '../../../domain/grading/gradeExam';
import { useCourse } from '../../../hooks/queries/courses';
import { useLocale } from '../../../hooks/useLocale';
import { describePoints } from '../../../i18n/describeExam';
import { formatDay } from '../../../i18n/formatDates';
import { ExamStateTag } from '../ExamStateTag';

interface ExamSummaryProps {
  gradedExam: GradedExam;
  generation?: ExamGeneration;
}

export function ExamSummary({ gradedExam, generation }: ExamSummaryProps) {
  const { t, language } = useLocale();
  const { exam } = gradedExam;
  const course = useCourse(exam.courseId).data;
  const items = generation && listItemSets(generation)[0];
  const facts = [
    items && t('questions.count', { count: items.length }),
    items && describePoints(sumPoints(items), t, language),
    t('exams.bookletCount', { count: generation?.booklets.length ?? exam.bookletCount }),
  ];
  return (
    <Card className="gap-1">
      <View className="flex-row items-center justify-between gap-2">
        <AppText variant="heading" className="shrink">
          {[course?.code, formatDay(exam.date, language)].filter(Boolean).join(' · ')}
        </AppText>
        <ExamStateTag gradedExam={gradedExam} />
      </View>
      <AppText variant="small" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
    </Card>
  );
}
