import type { ImprovementNote } from '../../domain/accreditation/records';
import type { Unstamped } from '../../domain/workspace/record';
import type { Workspace } from '../workspace/createWorkspace';

/** Returns the text of each note, by outcome id. */
export async function loadImprovementNotes(workspace: Workspace): Promise<Map<string, string>> {
  const notes = await workspace.listRecords('improvementNote');
  return new Map(notes.map(note => [note.id, note.text]));
}

/** A note whose `text` is blank is deleted. */
export function saveImprovementNote(
  workspace: Workspace,
  note: Unstamped<ImprovementNote>,
): Promise<void> {
  const text = note.text.trim();
  return workspace.runTransaction(transaction => {
    if (text === '') transaction.deleteRecord('improvementNote', note.id);
    else transaction.putRecord('improvementNote', { ...note, text });
  });
}
