import Flag from 'lucide-react-native/icons/flag';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Fragment } from 'react';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { usePendingWork } from '../../hooks/queries/courses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';

export function PendingWorkSection() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const pendingWork = usePendingWork().data ?? [];
  if (pendingWork.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('courses.pending.title')} />
      {pendingWork.map(({ course, exam, unreviewedSheetCount, unmarkedAnswerCount }) => (
        <Fragment key={exam.id}>
          {unreviewedSheetCount > 0 && (
            <ListRow
              icon={Flag}
              title={t('courses.pending.sheets', { count: unreviewedSheetCount })}
              subtitle={`${course.code} · ${exam.name}`}
              onPress={() => navigation.navigate('ReviewQueue', { examId: exam.id })}
            />
          )}
          {unmarkedAnswerCount > 0 && (
            <ListRow
              icon={PenLine}
              title={t('courses.pending.writtenAnswers', { count: unmarkedAnswerCount })}
              subtitle={`${course.code} · ${exam.name}`}
              onPress={() => navigation.navigate('WrittenMarking', { examId: exam.id })}
            />
          )}
        </Fragment>
      ))}
    </>
  );
}
