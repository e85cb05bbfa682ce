import { useMemo, useState } from 'react';
import { detectColumns, type RosterColumns } from '../../domain/rosterFormats/detectColumns';
import { readRosterRows } from '../../domain/rosterFormats/readRosterRows';
import { readRosterText, type RosterSource } from '../../domain/rosterFormats/readRosterSource';

interface RosterFile {
  name: string;
  content: RosterSource;
}

/** A class list that is being pasted or read from a file, and the columns chosen for it. */
export function useRosterDraft() {
  const [text, setText] = useState('');
  const [file, setFile] = useState<RosterFile | null>(null);
  const [choices, setChoices] = useState<{ sheetIndex?: number; columns?: RosterColumns }>({});
  const { sheetIndex = 0 } = choices;

  const source = useMemo(
    () => file?.content ?? (text.trim() ? readRosterText(text) : null),
    [file, text],
  );
  const preview = useMemo(() => {
    if (!source?.ok) return null;
    const sheet = source.value[sheetIndex];
    const columns = choices.columns ?? detectColumns(sheet);
    return { sheets: source.value, sheet, columns, reading: readRosterRows(sheet, columns) };
  }, [source, sheetIndex, choices.columns]);
  const outcome = preview?.reading ?? source;

  return {
    text,
    fileName: file?.name,
    sheetIndex,
    preview,
    isEmpty: source === null,
    failure: outcome?.ok === false ? outcome : null,
    reading: preview?.reading.ok ? preview.reading.value : null,
    changeText(updatedText: string) {
      setText(updatedText);
      setChoices({});
    },
    changeFile(updatedFile: RosterFile | null) {
      setFile(updatedFile);
      setChoices({});
    },
    selectSheet: (index: number) => setChoices({ sheetIndex: index }),
    selectColumns: (columns: RosterColumns) => setChoices({ sheetIndex, columns }),
  };
}

export type RosterDraft = ReturnType<typeof useRosterDraft>;
