import { useAppNavigation } from './useAppNavigation';
import { usePreference } from './usePreference';

/** Returns a function that selects a course and shows it in one of the tabs. */
export function useOpenCourseTab() {
  const navigation = useAppNavigation();
  const [, selectCourse] = usePreference('selectedCourseId');
  return (tab: 'Bank' | 'Live' | 'Reports', courseId: string) => {
    selectCourse(courseId);
    navigation.navigate('Tabs', { screen: tab }, { pop: true });
  };
}
