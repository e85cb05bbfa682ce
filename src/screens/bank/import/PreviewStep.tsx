import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { Dock } from '../../../components/Dock';
import { Notice } from '../../../components/Notice';
import { PageList } from '../../../components/PageList';
import { SectionHeading } from '../../../components/SectionHeading';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatRow, StatTile } from '../../../components/StatTile';
import type { QuestionBank } from '../../../domain/bank/questionBank';
import type { QuestionTags } from '../../../domain/bank/records';
import {
  type ImportCandidate,
  isSelectedByDefault,
  type SkippedQuestion,
  toImportedDraft,
} from '../../../domain/bankFormats/importPreview';
import { toggleItem } from '../../../domain/common/collections';
import { useAddQuestions } from '../../../hooks/queries/bank';
import { useLocale } from '../../../hooks/useLocale';
import type { ImportPreview } from '../../../services/bank/previewImport';
import { DefaultTagFields } from './DefaultTagFields';
import { CandidateRow, SkippedRow } from './PreviewRows';

const GROUP_NAMES = ['ready', 'flagged', 'skipped'] as const;

interface PreviewStepProps {
  bank: QuestionBank;
  preview: ImportPreview;
  onChangeSource(): void;
  onImported(count: number): void;
}

function groupRows({ candidates, skipped }: ImportPreview) {
  const isReady = ({ duplicateOf, warnings }: ImportCandidate) =>
    !duplicateOf && warnings.length === 0;
  return {
    ready: candidates.filter(isReady),
    flagged: candidates.filter(row => !isReady(row)),
    skipped,
  };
}

export function PreviewStep({ bank, preview, onChangeSource, onImported }: PreviewStepProps) {
  const { t } = useLocale();
  const addQuestions = useAddQuestions();
  const { candidates, skipped, passageCount, pictures } = preview;
  const groups = useMemo(() => groupRows(preview), [preview]);
  const groupNames = GROUP_NAMES.filter(name => groups[name].length > 0);
  const [groupName, setGroupName] = useState(groupNames[0]);
  const [selected, setSelected] = useState(() => new Set(candidates.filter(isSelectedByDefault)));
  const [defaultTags, setDefaultTags] = useState<QuestionTags>({
    topic: '',
    week: 1,
    outcomeIds: [],
  });
  const totalCount = candidates.length + skipped.length;

  function importSelected() {
    const drafts = candidates
      .filter(row => selected.has(row))
      .map(row => toImportedDraft(row, defaultTags));
    addQuestions.mutate(
      { courseId: bank.course.id, drafts, pictures },
      { onSuccess: ids => onImported(ids.length) },
    );
  }

  const header = (
    <>
      <SectionHeading
        title={t('imports.preview.found', { count: totalCount })}
        trailing={
          <Button
            variant="outline"
            size="compact"
            label={t('imports.preview.changeSource')}
            onPress={onChangeSource}
          />
        }
      />
      <StatRow>
        {GROUP_NAMES.map(name => (
          <StatTile
            key={name}
            value={String(groups[name].length)}
            label={t(`imports.preview.counts.${name}`)}
          />
        ))}
      </StatRow>
      {passageCount > 0 && (
        <Notice tone="surface" message={t('imports.preview.passages', { count: passageCount })} />
      )}
      {candidates.length > 0 && (
        <DefaultTagFields bank={bank} value={defaultTags} onChange={setDefaultTags} />
      )}
      {groupNames.length > 1 && (
        <SegmentedControl
          purpose="tabs"
          label={t('imports.paste.preview')}
          options={groupNames.map(name => ({
            value: name,
            label: t(`imports.preview.groups.${name}`),
          }))}
          value={groupName}
          onChange={name => setGroupName(name)}
        />
      )}
    </>
  );

  return (
    <>
      <PageList<ImportCandidate | SkippedQuestion>
        header={header}
        items={groups[groupName]}
        getKey={row => String(row.position)}
        renderItem={row =>
          'reason' in row ? (
            <SkippedRow skipped={row} />
          ) : (
            <CandidateRow
              candidate={row}
              isSelected={selected.has(row)}
              onToggle={() => setSelected(new Set(toggleItem([...selected], row)))}
            />
          )
        }
      />
      <Dock
        title={t('imports.preview.selected', { selectedCount: selected.size, totalCount })}
        subtitle={t('imports.preview.target', { code: bank.course.code })}
      >
        <Button
          variant="gold"
          label={t('imports.import')}
          isDisabled={selected.size === 0}
          isLoading={addQuestions.isPending}
          onPress={importSelected}
        />
      </Dock>
    </>
  );
}
