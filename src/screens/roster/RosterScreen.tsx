import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ControlLabel } from '../../components/ControlLabel';
import { DetailPage } from '../../components/DetailPage';
import { Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PageList } from '../../components/PageList';
import { PageScroll } from '../../components/PageScroll';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { Touchable } from '../../components/Touchable';
import { getInitials } from '../../domain/analysis/getInitials';
import type { Student } from '../../domain/course/records';
import { createRosterSearch } from '../../domain/course/roster';
import { useCourseRoster } from '../../hooks/queries/roster';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import type { ScreenProps } from '../../navigation/params';
import { StudentDialog } from './StudentDialog';

function StudentRow({ student, onEdit }: { student: Student; onEdit(): void }) {
  const { t, language } = useLocale();
  const navigation = useAppNavigation();
  const { courseId, number, name } = student;
  return (
    <Card isPadded={false} className="flex-row items-center pr-2">
      <Touchable
        className="flex-1 flex-row items-center gap-3 py-3 pl-4"
        onPress={() => navigation.navigate('StudentReport', { courseId, studentNumber: number })}
      >
        <View
          aria-hidden
          className="h-11 w-11 items-center justify-center rounded-full bg-highlight"
        >
          <AppText variant="smallStrong" maxFontSizeMultiplier={1.3}>
            {getInitials(name, language)}
          </AppText>
        </View>
        <ControlLabel label={name} description={number} />
      </Touchable>
      <IconButton icon={Pencil} label={t('roster.editStudent', { name })} onPress={onEdit} />
    </Card>
  );
}

function StudentList({ roster, onEdit }: { roster: Student[]; onEdit(student: Student): void }) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const searchRoster = useMemo(() => createRosterSearch(roster), [roster]);
  return (
    <PageList
      items={searchRoster(searchText)}
      getKey={student => student.id}
      renderItem={student => <StudentRow student={student} onEdit={() => onEdit(student)} />}
      header={
        <SearchField label={t('roster.search')} value={searchText} onChangeText={setSearchText} />
      }
      emptyState={<AppText color="muted">{t('common.noMatches')}</AppText>}
    />
  );
}

export function RosterScreen({ route, navigation }: ScreenProps<'Roster'>) {
  const { t } = useLocale();
  const { courseId } = route.params;
  const rosterQuery = useCourseRoster(courseId);
  const [editing, setEditing] = useState<{ student?: Student } | null>(null);
  const addButtonProps = {
    icon: UserPlus,
    label: t('roster.addStudent'),
    onPress: () => setEditing({}),
  };
  const importButtonProps = {
    label: t('roster.import.open'),
    onPress: () => navigation.navigate('ImportRoster', { courseId }),
  };

  return (
    <DetailPage
      title={t('roster.title')}
      actions={rosterQuery.data?.roster.length ? <IconButton {...addButtonProps} /> : null}
    >
      <QueryView query={rosterQuery}>
        {({ course, roster }) =>
          roster.length === 0 ? (
            <PageScroll>
              <EmptyState
                icon={Users}
                title={t('roster.empty.title')}
                message={t('roster.empty.message')}
              >
                <Button icon={FileSpreadsheet} {...importButtonProps} />
                <Button variant="outline" {...addButtonProps} />
              </EmptyState>
            </PageScroll>
          ) : (
            <>
              <StudentList roster={roster} onEdit={student => setEditing({ student })} />
              <Dock
                title={t('courses.studentCount', { count: roster.length })}
                subtitle={`${course.code} · ${course.term}`}
              >
                <Button variant="gold" {...importButtonProps} />
              </Dock>
            </>
          )
        }
      </QueryView>
      {editing && (
        <StudentDialog
          courseId={courseId}
          student={editing.student}
          onClose={() => setEditing(null)}
        />
      )}
    </DetailPage>
  );
}
