import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { GroupedRow } from '../../../components/GroupedRow';
import { Notice } from '../../../components/Notice';
import { PageList } from '../../../components/PageList';
import { RichText } from '../../../components/RichText';
import { SectionHeading } from '../../../components/SectionHeading';
import { SelectChip } from '../../../components/SelectChip';
import { Tag } from '../../../components/Tag';
import type { IncompleteStanding, RankedStanding } from '../../../domain/analysis/rankExam';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLocale } from '../../../hooks/useLocale';
import { type AnswerDescription, createAnswerDescriber } from '../../../i18n/createAnswerDescriber';
import { describeStatus } from '../../../i18n/describeStudentProgress';
import { formatPoints } from '../../../i18n/formatNumbers';
import { type StudentReportProps, StudentSummary } from './StudentSummary';

function AnswerRow({ answer }: { answer: AnswerDescription }) {
  const { t } = useLocale();
  const { questionNumber, stem, statusText, tone, markedText, keyText, pointsText } = answer;
  return (
    <View accessible className="gap-1 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <AppText variant="bodyStrong" className="flex-1">
          {t('grading.question', { number: questionNumber })}
        </AppText>
        <Tag label={statusText} tone={tone} />
        <AppText variant="smallStrong">{pointsText}</AppText>
      </View>
      {stem !== '' && <RichText markup={stem} isExcerpt fontSize={14} />}
      <AppText variant="small" color="muted">
        {t('analysis.answers.comparison', { marked: markedText, key: keyText })}
      </AppText>
    </View>
  );
}

function SheetNotes({ standing }: { standing: RankedStanding | IncompleteStanding }) {
  const locale = useLocale();
  const { t, language } = locale;
  const navigation = useAppNavigation();
  const { result, score } = standing;
  const notes = [
    result.booklet && t('analysis.numberedAs', { letter: result.booklet }),
    score.penaltyPoints > 0 &&
      t('grading.penaltyNote', { points: formatPoints(score.penaltyPoints, language) }),
  ];
  return (
    <>
      {standing.status === 'incomplete' && (
        <Notice
          tone="caution"
          title={describeStatus(standing, locale)}
          message={t('analysis.answers.provisional')}
        />
      )}
      <View className="flex-row items-center gap-3">
        <AppText variant="small" color="muted" className="flex-1">
          {notes.filter(Boolean).join(' ')}
        </AppText>
        <Button
          variant="outline"
          size="compact"
          label={t('analysis.answers.openSheet')}
          onPress={() =>
            navigation.navigate('SheetResult', { examId: result.examId, resultId: result.id })
          }
        />
      </View>
    </>
  );
}

interface StudentReportListProps extends StudentReportProps {
  examId: string | undefined;
  onSelectExam(examId: string): void;
}

export function StudentReportList({ examId, onSelectExam, ...report }: StudentReportListProps) {
  const { t, language } = useLocale();
  const sheets = report.progress.exams.flatMap(({ exam, standing }) =>
    'score' in standing ? { exam, standing } : [],
  );
  const selectedSheet = sheets.find(({ exam }) => exam.id === examId) ?? sheets.at(-1);
  const standing = selectedSheet?.standing;
  const answers = useMemo(
    () => (standing ? createAnswerDescriber({ t, language })(standing) : []),
    [standing, t, language],
  );

  return (
    <PageList
      items={answers}
      getKey={answer => String(answer.questionNumber)}
      gap={0}
      header={
        <>
          <StudentSummary {...report} />
          <SectionHeading
            title={t('analysis.answers.title')}
            trailing={
              selectedSheet && (
                <SelectChip
                  label={t('analysis.columns.exam')}
                  options={sheets.map(({ exam }) => ({ value: exam.id, label: exam.name }))}
                  value={selectedSheet.exam.id}
                  onChange={onSelectExam}
                />
              )
            }
          />
          {standing ? (
            <SheetNotes standing={standing} />
          ) : (
            <Notice tone="surface" message={t('analysis.answers.empty')} />
          )}
        </>
      }
      renderItem={(answer, index) => (
        <GroupedRow index={index} rowCount={answers.length}>
          <AnswerRow answer={answer} />
        </GroupedRow>
      )}
    />
  );
}
