import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PageList } from '../../components/PageList';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeading } from '../../components/SectionHeading';
import { StatRow, StatTile } from '../../components/StatTile';
import { useLocale } from '../../hooks/useLocale';
import type { ImportProgress } from '../../services/scanning/importScans';
import { describeRefusal } from './describeRefusal';

interface ImportReportProps {
  progress: ImportProgress;
  isRunning: boolean;
  /** Shown above the rejected pages. */
  nextSteps: ReactNode;
}

export function ImportReport({ progress, isRunning, nextSteps }: ImportReportProps) {
  const { t } = useLocale();
  const { completedPageCount: completed, totalPageCount: total, pageCounts, rejects } = progress;
  const endState = completed < total ? 'stopped' : 'finished';
  const notes = [
    t('scanning.import.pageProgress', { completed, count: total }),
    pageCounts.duplicate > 0 && t('scanning.import.duplicates', { count: pageCounts.duplicate }),
    pageCounts.blank > 0 && t('scanning.import.blanks', { count: pageCounts.blank }),
    !isRunning && endState === 'stopped' && t('scanning.import.resumeHint'),
  ];

  return (
    <PageList
      items={rejects.map((reject, index) => ({ ...reject, key: String(index) }))}
      getKey={reject => reject.key}
      renderItem={({ fileName, pageNumber, refusal }) => (
        <ListRow
          leading={<Icon icon={FileX} size={24} color="bad" />}
          title={
            pageNumber === null
              ? fileName
              : t('scanning.import.pageOfFile', { fileName, pageNumber })
          }
          subtitle={describeRefusal(refusal, t)}
        />
      )}
      header={
        <>
          <Card className="gap-3">
            <AppText variant="heading" headingLevel={2} aria-live="polite">
              {t(`scanning.import.${isRunning ? 'running' : endState}`)}
            </AppText>
            <ProgressBar
              label={t('scanning.import.title')}
              ratio={completed / Math.max(1, total)}
            />
            <AppText variant="small" color="muted">
              {notes.filter(Boolean).join(' ')}
            </AppText>
          </Card>
          <StatRow>
            <StatTile value={String(pageCounts.saved)} label={t('scanning.import.saved')} />
            <StatTile value={String(rejects.length)} label={t('scanning.import.rejected')} />
            <StatTile
              value={String(pageCounts.duplicate + pageCounts.blank)}
              label={t('scanning.import.skipped')}
            />
          </StatRow>
          {nextSteps}
          {rejects.length > 0 && <SectionHeading title={t('scanning.import.rejectsTitle')} />}
        </>
      }
    />
  );
}
