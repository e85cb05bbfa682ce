import type { Course } from '../../domain/course/records';
import { useLocale } from '../../hooks/useLocale';
import type { SelectOption } from '../OptionDialog';
import { SelectChip } from '../SelectChip';

export function toCourseOption({ id, code, name, term }: Course): SelectOption<string> {
  return { value: id, label: code, description: `${name} · ${term}` };
}

interface CourseSelectorProps {
  courses: readonly Course[];
  course: Course | null;
  onSelect(courseId: string): void;
}

/** The course chip in the header of the Bank, Live and Reports tabs. */
export function CourseSelector({ courses, course, onSelect }: CourseSelectorProps) {
  const { t } = useLocale();
  if (!course) return null;
  return (
    <SelectChip
      label={t('courses.course')}
      options={courses.map(toCourseOption)}
      value={course.id}
      onChange={onSelect}
    />
  );
}
