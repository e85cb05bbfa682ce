import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import {
  type AccreditationGap,
  type CourseAccreditation,
  findAccreditationGaps,
} from '../../domain/accreditation/courseAccreditation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { describeGap } from '../../i18n/describeAttainment';

/** Points out what the course's figures leave out, and what to do about each. */
export function GapList({ accreditation }: { accreditation: CourseAccreditation }) {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const gaps = findAccreditationGaps(accreditation);
  if (gaps.length === 0) return null;

  function getPressHandler(gap: AccreditationGap) {
    if (gap.kind === 'incompleteResults') {
      return () => navigation.navigate('Exam', { examId: gap.exam.id });
    }
    if (gap.kind !== 'unmapped') return undefined;
    return () => navigation.navigate('MappingMatrix', { courseId: accreditation.course.id });
  }

  return (
    <RowGroup>
      {gaps.map(gap => (
        <ListRow
          key={'exam' in gap ? gap.exam.id : gap.kind}
          variant="flat"
          leading={<Icon icon={TriangleAlert} color="caution" />}
          title={describeGap(gap, locale)}
          subtitle={locale.t(`accreditation.gapAdvice.${gap.kind}`)}
          onPress={getPressHandler(gap)}
        />
      ))}
    </RowGroup>
  );
}
