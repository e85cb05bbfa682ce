import { classroomEndpoints } from '../../contract/classroom';
import type { EndpointInput } from '../../contract/endpoint';
import { ConnectionError, isRefusedWith } from '../../contract/errors';
import { liveEndpoints, liveRefusals } from '../../contract/live';
import { commonRefusals } from '../../contract/refusal';
import { listPictureIds } from '../../domain/bank/questionPictures';
import { toggleItem } from '../../domain/common/collections';
import type { ClassroomServices } from '../classroom/classroomServices';
import { loadRosterHashes } from '../classroom/loadRosterHashes';
import { loadPictureUris } from '../richText/loadPictureUris';
import { UserFacingError } from '../userFacingError';
import { type DraftInput, saveDraft } from './activities';
import { saveActivityResults } from './copyActivityResults';
import { publishActivity, type Typesetting } from './publishActivity';

/**
 * An earlier start may have reached the server without its reply arriving, and the draft may have
 * been edited since. That session is replaced, unless a student has joined it.
 */
async function openSession(
  { session }: ClassroomServices,
  input: EndpointInput<typeof liveEndpoints.startActivity>,
) {
  const { sessionId } = input;
  try {
    return await session.callEndpoint(liveEndpoints.startActivity, input);
  } catch (error) {
    if (!isRefusedWith(error, liveRefusals.activityLocked)) throw error;
    const monitor = await session.callEndpoint(liveEndpoints.monitorActivity, { sessionId });
    if (monitor.participants.length > 0) throw error;
    await session.callEndpoint(classroomEndpoints.deleteSession, { sessionId });
    return session.callEndpoint(liveEndpoints.startActivity, input);
  }
}

/** Saves the draft and starts it. After a failure it is still a draft, and can be started again. */
export async function startActivity(
  services: ClassroomServices & Typesetting,
  draft: DraftInput,
): Promise<void> {
  const { workspace, session } = services;
  const { id: sessionId, courseId, definition } = draft;
  await saveDraft(workspace, draft);

  const pictureIds = listPictureIds(definition.items);
  const pictureUris = await loadPictureUris(workspace, pictureIds);
  if (pictureIds.some(fileId => !pictureUris[fileId])) {
    throw new UserFacingError('live.editor.pictureMissing');
  }
  await openSession(services, {
    sessionId,
    courseId,
    title: definition.title,
    rosterHashes: await loadRosterHashes(workspace, courseId, sessionId),
    activity: await publishActivity(definition, services),
  });
  for (const [fileId, dataUri] of Object.entries(pictureUris)) {
    await session.callEndpoint(liveEndpoints.uploadPicture, { sessionId, fileId, dataUri });
  }
  await workspace.runTransaction(async transaction => {
    const activity = await workspace.getRecord('liveActivity', sessionId);
    if (activity?.state !== 'draft') return;
    transaction.putRecord('liveActivity', { ...activity, state: 'running' });
  });
}

export async function endActivity(
  { workspace, session }: ClassroomServices,
  sessionId: string,
): Promise<void> {
  const monitor = await session.callEndpoint(liveEndpoints.endActivity, { sessionId });
  await saveActivityResults(workspace, sessionId, monitor);
}

/** Hides a cloud entry or shows it again, in the workspace and on the projector. */
export async function toggleHiddenWord(
  { workspace, session }: ClassroomServices,
  sessionId: string,
  word: string,
): Promise<void> {
  const hiddenWords = await workspace.runTransaction(async transaction => {
    const activity = await workspace.getRecord('liveActivity', sessionId);
    const words = toggleItem(activity?.hiddenWords ?? [], word);
    if (activity) transaction.putRecord('liveActivity', { ...activity, hiddenWords: words });
    return words;
  });
  try {
    await session.callEndpoint(liveEndpoints.hideWords, { sessionId, hiddenWords });
  } catch (error) {
    if (error instanceof ConnectionError) throw new UserFacingError('live.cloud.changedHereOnly');
    // A session that has been purged has no projector to update.
    if (!isRefusedWith(error, commonRefusals.notFound)) throw error;
  }
}
