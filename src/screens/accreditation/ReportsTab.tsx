import { useState } from 'react';
import { CourseSelector } from '../../components/CourseSelector';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FilterChip } from '../../components/SelectChip';
import { TabPage } from '../../components/TabPage';
import type { Course } from '../../domain/course/records';
import { useAccreditation } from '../../hooks/queries/accreditation';
import { useSelectedCourse } from '../../hooks/queries/courses';
import { useLocale } from '../../hooks/useLocale';
import { NoCoursesState } from '../courses/NoCoursesState';
import { CourseAttainmentView } from './CourseAttainmentView';
import { ExportActions } from './ExportActions';
import { ProgramAttainmentView } from './ProgramAttainmentView';

const SCOPES = ['course', 'program'] as const;

interface AttainmentPageProps {
  courses: Course[];
  course: Course;
  onSelectCourse(courseId: string): void;
}

function AttainmentPage({ courses, course, onSelectCourse }: AttainmentPageProps) {
  const { t } = useLocale();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('course');
  const [selectedTerm, setSelectedTerm] = useState<string | null>(null);
  const terms = [...new Set(courses.map(({ term }) => term))];
  const term = terms.find(name => name === selectedTerm);
  const query = useAccreditation(scope === 'course' ? { courseId: course.id } : { term });

  function showCourse(courseId: string) {
    onSelectCourse(courseId);
    setScope('course');
  }

  const actions = (
    <>
      {scope === 'course' && (
        <CourseSelector courses={courses} course={course} onSelect={onSelectCourse} />
      )}
      {scope === 'program' && terms.length > 1 && (
        <FilterChip<string>
          label={t('courses.form.term')}
          options={terms.map(name => ({ value: name, label: name }))}
          value={term ?? null}
          onChange={setSelectedTerm}
        />
      )}
      <ExportActions accreditation={query.data} />
    </>
  );

  return (
    <TabPage title={t('common.tabs.Reports')} actions={actions}>
      <PageScroll>
        <SegmentedControl
          purpose="tabs"
          label={t('common.tabs.Reports')}
          options={SCOPES.map(value => ({ value, label: t(`accreditation.scopes.${value}`) }))}
          value={scope}
          onChange={selected => setScope(selected)}
        />
        <QueryView query={query} isInline>
          {accreditation =>
            'course' in accreditation ? (
              <CourseAttainmentView accreditation={accreditation} />
            ) : (
              <ProgramAttainmentView accreditation={accreditation} onSelectCourse={showCourse} />
            )
          }
        </QueryView>
      </PageScroll>
    </TabPage>
  );
}

export function ReportsTab() {
  const { t } = useLocale();
  const { coursesQuery, courses, course, selectCourse } = useSelectedCourse();
  if (course) {
    return <AttainmentPage courses={courses} course={course} onSelectCourse={selectCourse} />;
  }
  return (
    <TabPage title={t('common.tabs.Reports')}>
      <PageScroll>
        <QueryView query={coursesQuery} isInline>
          {() => <NoCoursesState message={t('accreditation.noCourses')} />}
        </QueryView>
      </PageScroll>
    </TabPage>
  );
}
