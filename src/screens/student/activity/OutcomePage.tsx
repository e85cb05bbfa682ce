import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FullScoreCard } from '../../../components/FullScoreCard';
import { Medal } from '../../../components/Medal';
import { Notice } from '../../../components/Notice';
import { StatRow, StatTile } from '../../../components/StatTile';
import type { StudentStatus } from '../../../contract/liveSchemas';
import { isFullScore } from '../../../domain/analysis/ranking';
import type { RosterEntry } from '../../../domain/course/roster';
import { useLocale } from '../../../hooks/useLocale';
import { formatMeanPoints, formatNumber, formatScore } from '../../../i18n/formatNumbers';
import { AnotherCodeButton } from '../PendingPage';
import { ReceiptCard } from '../ReceiptCard';
import { StudentPage } from '../StudentPage';

type Score = NonNullable<StudentStatus['score']>;

function ScoreCard({ name, score }: { name: string; score: Score }) {
  const { t, language } = useLocale();
  if (isFullScore(score)) return <FullScoreCard scorers={[{ name }]} maxPoints={score.maxPoints} />;
  return (
    <Card variant="feature" role="status" isPadded={false} className="items-center py-8">
      <Medal name={name} diameter={104} />
      <AppText variant="heading" headingLevel={2} className="mt-5">
        {t('student.outcome.yourScore')}
      </AppText>
      <AppText variant="custom" className="font-display text-[56px] leading-[68px]">
        {formatScore(score, language)}
      </AppText>
    </Card>
  );
}

function StandingTiles({ standing }: Pick<StudentStatus, 'standing'>) {
  const { t, language } = useLocale();
  if (!standing) {
    return (
      <Notice
        tone="good"
        title={t('classroom.submitted')}
        message={t('student.outcome.rankLater')}
      />
    );
  }
  return (
    <StatRow>
      <StatTile
        value={formatNumber(standing.rank, language)}
        suffix={t('results.outOf', { total: formatNumber(standing.responseCount, language) })}
        label={t('student.outcome.rank')}
      />
      <StatTile
        value={formatMeanPoints(standing.averagePoints, language)}
        label={t('student.outcome.average')}
      />
    </StatRow>
  );
}

interface OutcomePageProps {
  title: string;
  identity: RosterEntry;
  status: StudentStatus;
}

/** What a student sees after submitting. */
export function OutcomePage({ title, identity, status }: OutcomePageProps) {
  const { t } = useLocale();
  const { kind, score, standing } = status;
  return (
    <StudentPage title={title}>
      {score ? (
        <>
          <ScoreCard name={identity.name} score={score} />
          <StandingTiles standing={standing} />
        </>
      ) : (
        <ReceiptCard
          title={t('classroom.submitted')}
          message={t(kind === 'quiz' ? 'student.outcome.scoreLater' : 'student.outcome.thanks')}
        />
      )}
      <AppText variant="small" color="muted" className="text-center">
        {`${identity.name} · ${identity.number}`}
      </AppText>
      <AnotherCodeButton />
    </StudentPage>
  );
}
