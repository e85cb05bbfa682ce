import type { LucideIcon } from 'lucide-react-native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { View } from 'react-native';
import { toCourseOption } from '../../components/CourseSelector';
import { OptionDialog, type SelectOption } from '../../components/OptionDialog';
import { ShortcutTile } from '../../components/ShortcutTile';
import type { Course } from '../../domain/course/records';
import { useScannableExams } from '../../hooks/queries/courses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { formatDay } from '../../i18n/formatDates';

interface TargetShortcutProps {
  icon: LucideIcon;
  label: string;
  targets: SelectOption<string>[];
  onSelect(targetId: string): void;
}

/** Goes straight to its only target, and asks which one when there are several. */
function TargetShortcut({ icon, label, targets, onSelect }: TargetShortcutProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  if (targets.length === 0) return null;
  return (
    <>
      <ShortcutTile
        icon={icon}
        label={label}
        onPress={() => (targets.length === 1 ? onSelect(targets[0].value) : setIsChoosing(true))}
      />
      {isChoosing && (
        <OptionDialog
          title={label}
          options={targets}
          onSelect={onSelect}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

export function CourseShortcuts({ courses }: { courses: Course[] }) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const courseOptions = courses.map(toCourseOption);
  const examOptions = (useScannableExams().data ?? []).map(exam => ({
    value: exam.id,
    label: exam.name,
    description: `${courses.find(({ id }) => id === exam.courseId)?.code} · ${formatDay(exam.date, language)}`,
  }));

  return (
    <View className="flex-row gap-3">
      <TargetShortcut
        icon={FilePlus}
        label={t('courses.shortcuts.newExam')}
        targets={courseOptions}
        onSelect={courseId => navigation.navigate('NewExam', { courseId })}
      />
      <TargetShortcut
        icon={ScanLine}
        label={t('courses.shortcuts.scanSheets')}
        targets={examOptions}
        onSelect={examId => navigation.navigate('Scanner', { examId })}
      />
      <TargetShortcut
        icon={QrCode}
        label={t('courses.shortcuts.attendance')}
        targets={courseOptions}
        onSelect={courseId => navigation.navigate('Course', { courseId, segment: 'attendance' })}
      />
    </View>
  );
}
