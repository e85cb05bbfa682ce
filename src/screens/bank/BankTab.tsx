import FileUp from 'lucide-react-native/icons/file-up';
import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components/Button';
import { CourseSelector } from '../../components/CourseSelector';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { TabPage } from '../../components/TabPage';
import { useQuestionBank } from '../../hooks/queries/bank';
import { useSelectedCourse } from '../../hooks/queries/courses';
import { useLocale } from '../../hooks/useLocale';
import { NoCoursesState } from '../courses/NoCoursesState';
import { BankBrowser } from './BankBrowser';
import { useQuestionActions } from './useQuestionActions';

function CourseBank({ courseId }: { courseId: string }) {
  const { t } = useLocale();
  const bankQuery = useQuestionBank(courseId);
  const { openNewQuestion, openImport } = useQuestionActions();
  return (
    <QueryView query={bankQuery}>
      {bank =>
        bank.questions.length > 0 ? (
          <BankBrowser bank={bank} />
        ) : (
          <PageScroll>
            <EmptyState
              icon={Library}
              title={t('bank.empty.title')}
              message={t('bank.empty.message')}
            >
              <Button label={t('bank.empty.write')} onPress={() => openNewQuestion(courseId)} />
              <Button
                variant="gold"
                icon={FileUp}
                label={t('imports.title')}
                onPress={() => openImport(courseId)}
              />
            </EmptyState>
          </PageScroll>
        )
      }
    </QueryView>
  );
}

export function BankTab() {
  const { t } = useLocale();
  const { coursesQuery, courses, course, selectCourse } = useSelectedCourse();
  const { openNewQuestion } = useQuestionActions();
  return (
    <TabPage
      title={t('common.tabs.Bank')}
      actions={
        course && (
          <>
            <CourseSelector courses={courses} course={course} onSelect={selectCourse} />
            <IconButton
              variant="primary"
              icon={Plus}
              label={t('bank.newQuestion')}
              onPress={() => openNewQuestion(course.id)}
            />
          </>
        )
      }
    >
      <QueryView query={coursesQuery}>
        {() =>
          course ? (
            <CourseBank key={course.id} courseId={course.id} />
          ) : (
            <PageScroll>
              <NoCoursesState message={t('bank.needsCourse')} />
            </PageScroll>
          )
        }
      </QueryView>
    </TabPage>
  );
}
