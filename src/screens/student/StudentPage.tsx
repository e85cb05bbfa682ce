import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineStrip } from '../../components/OfflineStrip';
import { Page } from '../../components/Page';
import { PageColumn } from '../../components/PageColumn';
import { PageScroll } from '../../components/PageScroll';
import { TitleBar } from '../../components/TitleBar';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useBaseServices } from '../../hooks/useBaseServices';
import { layout } from '../../theme';

export interface StudentNavigation {
  /** Enters a session, or returns to the code step when `code` is omitted. */
  openCode(code?: string): void;
  /** Leaves the student pages. Absent when they are all that is loaded. */
  exit?(): void;
}

export const StudentNavigationContext = createContext<StudentNavigation | null>(null);

export function useStudentNavigation(): StudentNavigation {
  const navigation = useContext(StudentNavigationContext);
  if (!navigation) throw new Error('useStudentNavigation requires a StudentFlow above it');
  return navigation;
}

interface StudentPageProps {
  title: string;
  onBack?(): void;
  /** Pinned above the scrolling content. */
  header?: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** The content scrolls back to its top when this changes. */
  scrollKey?: number;
  isScrollEnabled?: boolean;
}

export function StudentPage({
  title,
  onBack,
  header,
  footer,
  scrollKey,
  isScrollEnabled,
  children,
}: PropsWithChildren<StudentPageProps>) {
  const { KeyboardInsetView } = useBaseServices().platform;
  const { exit } = useStudentNavigation();
  const insets = useSafeAreaInsets();
  useAndroidBack(onBack);
  return (
    <Page>
      <KeyboardInsetView>
        <TitleBar title={title} onBack={onBack ?? exit} />
        {header ? <PageColumn className="pb-1 pt-2">{header}</PageColumn> : null}
        <OfflineStrip />
        <PageScroll key={scrollKey} isScrollEnabled={isScrollEnabled}>
          {children}
        </PageScroll>
        {footer ? (
          <PageColumn className="pt-2" style={{ paddingBottom: insets.bottom + layout.gutter }}>
            {footer}
          </PageColumn>
        ) : null}
      </KeyboardInsetView>
    </Page>
  );
}
