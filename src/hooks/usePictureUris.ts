import { createContext, useContext, useEffect, useState } from 'react';
import type { FileContent } from '../platform/types/files';
import { loadPictureUris } from '../services/richText/loadPictureUris';
import { useAccountServices } from './useAccountServices';
import { useFeedback } from './useFeedback';

/** Pictures by file id that an editor or an import preview has not saved yet. */
export const UnsavedPicturesContext = createContext<ReadonlyMap<string, FileContent>>(new Map());

/** Returns a data URI by file id, and picks up a picture that sync delivers later. */
export function usePictureUris(fileIds: readonly string[]): Record<string, string> | undefined {
  const { workspace } = useAccountServices();
  const { showError } = useFeedback();
  const unsavedPictures = useContext(UnsavedPicturesContext);
  const [uris, setUris] = useState<Record<string, string>>();
  const joinedIds = fileIds.join(' ');

  useEffect(() => {
    if (joinedIds === '') return undefined;
    let isCurrent = true;
    const readFile = async (id: string) => unsavedPictures.get(id) ?? workspace.readFile(id);
    function loadUris() {
      loadPictureUris({ readFile }, joinedIds.split(' ')).then(loaded => {
        if (isCurrent) setUris(loaded);
      }, showError);
    }
    loadUris();
    const unsubscribe = workspace.subscribeToChanges(change => {
      if (change.affectsKind('file')) loadUris();
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [joinedIds, unsavedPictures, workspace, showError]);

  return uris;
}
