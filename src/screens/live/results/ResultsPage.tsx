import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo, useState } from 'react';
import { MenuButton } from '../../../components/ActionMenu';
import { DetailPage } from '../../../components/DetailPage';
import { PageColumn } from '../../../components/PageColumn';
import { PageScroll } from '../../../components/PageScroll';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatRow, StatTile } from '../../../components/StatTile';
import { computeQuizOutcome } from '../../../domain/live/activityOutcome';
import { useExportResults } from '../../../hooks/queries/live';
import { useLocale } from '../../../hooks/useLocale';
import { formatClockTime, formatDay } from '../../../i18n/formatDates';
import { formatNumber } from '../../../i18n/formatNumbers';
import type { EndedActivity } from '../../../services/live/activities';
import { ActivityMenu } from '../ActivityMenu';
import { AggregateCards } from '../AggregateCards';
import { AbsenteeList } from './AbsenteeList';
import { QuestionOutcomes } from './QuestionOutcomes';
import { QuizRanking } from './QuizRanking';

interface ResultsView {
  name: 'ranking' | 'questions' | 'answers' | 'absent';
  content: ReactNode;
}

function ViewSwitcher({ views }: { views: ResultsView[] }) {
  const { t } = useLocale();
  const [viewIndex, setViewIndex] = useState(0);
  return (
    <>
      <PageColumn className="pb-1 pt-2">
        <SegmentedControl<number>
          purpose="tabs"
          label={t('live.results.title')}
          options={views.map(({ name }, value) => ({
            value,
            label: t(`live.results.views.${name}`),
          }))}
          value={viewIndex}
          onChange={setViewIndex}
        />
      </PageColumn>
      {views[viewIndex].content}
    </>
  );
}

function QuizResults({ activity, result }: EndedActivity) {
  const quiz = useMemo(() => computeQuizOutcome(activity, result.responses), [activity, result]);
  return (
    <ViewSwitcher
      views={[
        { name: 'ranking', content: <QuizRanking quiz={quiz} result={result} /> },
        { name: 'questions', content: <QuestionOutcomes quiz={quiz} items={activity.items} /> },
        { name: 'absent', content: <AbsenteeList result={result} /> },
      ]}
    />
  );
}

function AggregateResults({ activity, result }: EndedActivity) {
  const { t, language } = useLocale();
  const { responses, rosterCount, startedAt } = result;
  const rosterSuffix = t('results.outOf', { total: formatNumber(rosterCount, language) });
  const answers = (
    <PageScroll>
      <StatRow>
        <StatTile
          value={formatNumber(responses.length, language)}
          suffix={rosterCount > 0 ? rosterSuffix : undefined}
          label={t('results.tookPart')}
        />
        <StatTile
          value={formatClockTime(startedAt, language)}
          label={formatDay(startedAt, language)}
        />
      </StatRow>
      <AggregateCards activity={activity} responses={responses} />
    </PageScroll>
  );
  return (
    <ViewSwitcher
      views={[
        { name: 'answers', content: answers },
        { name: 'absent', content: <AbsenteeList result={result} /> },
      ]}
    />
  );
}

export function ResultsPage(ended: EndedActivity) {
  const { t } = useLocale();
  const { exportCsv, exportPdf } = useExportResults(ended);
  const { activity } = ended;
  const exportActions = [
    { icon: FileText, label: t('live.export.pdf'), onPress: exportPdf },
    { icon: FileSpreadsheet, label: t('live.export.csv'), onPress: exportCsv },
  ];
  return (
    <DetailPage
      title={activity.title}
      actions={
        <>
          <MenuButton icon={Share} label={t('common.export')} actions={exportActions} />
          <ActivityMenu activity={activity} />
        </>
      }
    >
      {activity.kind === 'quiz' ? <QuizResults {...ended} /> : <AggregateResults {...ended} />}
    </DetailPage>
  );
}
