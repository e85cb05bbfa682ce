import { readGradebook } from '../../domain/rosterFormats/gradebook';
import { readRosterFile } from '../../domain/rosterFormats/readRosterSource';
import { pickAndReadFile } from '../../services/files/readPickedFile';
import { correctStudent } from '../../services/roster/correctStudent';
import { addStudent, importRoster, loadRoster, removeStudent } from '../../services/roster/roster';
import type { RosterEntry } from '../../domain/course/roster';
import type { Student } from '../../domain/course/records';
import { useAppServices } from '../useAppServices';
import { useAction } from './useAction';
import { useWorkspaceAction } from './useWorkspaceAction';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function useCourseRoster(courseId: string) {
  return useWorkspaceQuery({
    key: ['roster', courseId],
    kinds: ['course', 'student'],
    async load(workspace) {
      const course = await workspace.getRecord('course', courseId);
      return course && { course, roster: await loadRoster(workspace, courseId) };
    },
  });
}

/** Corrects `student`, or adds a student when there is none. */
export function useSaveStudent(courseId: string, student?: Student) {
  return useWorkspaceAction(
    (workspace, entry: RosterEntry) =>
      student ? correctStudent(workspace, student, entry) : addStudent(workspace, courseId, entry),
    { showsErrorInline: true },
  );
}

export function useRemoveStudent() {
  return useWorkspaceAction(removeStudent);
}

export function useImportRoster(courseId: string) {
  return useWorkspaceAction((workspace, entries: RosterEntry[]) =>
    importRoster(workspace, courseId, entries),
  );
}

/** Opens the file browser and parses the chosen file. Resolves null when the user cancels. */
function usePickAndParseFile<Content>(parseBytes: (bytes: Uint8Array) => Content) {
  const { files } = useAppServices().platform;
  return useAction(async () => {
    const file = await pickAndReadFile(files);
    return file && { name: file.name, content: await parseBytes(file.bytes) };
  });
}

export function usePickRosterFile() {
  return usePickAndParseFile(readRosterFile);
}

export function usePickGradebookFile() {
  return usePickAndParseFile(readGradebook);
}
