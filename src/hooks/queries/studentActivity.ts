import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Admission } from '../../contract/classroom';
import { listPromptPictureIds, liveEndpoints } from '../../contract/live';
import type { Prompt, StudentStatus } from '../../contract/liveSchemas';
import type { RosterEntry } from '../../domain/course/roster';
import {
  type AnswerDraft,
  createInitialAnswers,
  storedDraft,
} from '../../services/student/answerDraft';
import { useBaseServices } from '../useBaseServices';
import { LOAD_ONCE } from './admission';
import { useAction } from './useAction';
import { useNoticeQuery } from './useNoticeQuery';

const PICTURE_RETRY_COUNT = 5;

const getStatusKey = (sessionId: string) => ['student', sessionId, 'status'];

export function useStudentStatus({ sessionId, token }: Admission) {
  const { backend } = useBaseServices();
  return useNoticeQuery({
    key: getStatusKey(sessionId),
    load: () => backend.callEndpoint(liveEndpoints.getStudentStatus, {}, token),
    isFinal: status => status.hasEnded,
    // Joining replies with a fresh status.
    skipsFirstRefetch: status => status.identity === null,
  });
}

/** A call whose reply is the new status. */
function useStatusAction<Input, Reply extends StudentStatus>(
  sessionId: string,
  call: (input: Input) => Promise<Reply>,
) {
  const queryCache = useQueryClient();
  const filter = { queryKey: getStatusKey(sessionId) };
  return useAction(
    async (input: Input) => {
      const reply = await call(input);
      queryCache.setQueryData(filter.queryKey, reply);
      // A fetch that is in flight may have been answered before this call was.
      if (queryCache.isFetching(filter) > 0) void queryCache.invalidateQueries(filter);
      return reply;
    },
    { showsErrorInline: true },
  );
}

export function useJoinActivity({ sessionId, token }: Admission) {
  const { backend } = useBaseServices();
  return useStatusAction(sessionId, (identity: RosterEntry) =>
    backend.callEndpoint(liveEndpoints.joinActivity, identity, token),
  );
}

export function useSubmitResponse({ sessionId, token }: Admission) {
  const { backend } = useBaseServices();
  return useStatusAction(sessionId, ({ attemptId, answers }: AnswerDraft) =>
    backend.callEndpoint(liveEndpoints.submitResponse, { attemptId, answers }, token),
  );
}

/** The activity's prompts, with the answers that this device has given so far. */
export function usePromptsAndDraft({ sessionId, token }: Admission, promptsFromJoin?: Prompt[]) {
  const { backend, platform, createId } = useBaseServices();
  return useQuery({
    ...LOAD_ONCE,
    queryKey: ['student', sessionId, 'prompts'],
    async queryFn() {
      const prompts =
        promptsFromJoin ??
        (await backend.callEndpoint(liveEndpoints.getPrompts, {}, token)).prompts;
      const draft = await storedDraft.load(platform.preferences);
      if (draft?.sessionId === sessionId) return { prompts, draft };
      const answers = createInitialAnswers(prompts, Math.random);
      return { prompts, draft: { sessionId, attemptId: createId(), answers, pageIndex: 0 } };
    },
  });
}

/** State that is written to the device on every change, so that it survives a reload. */
export function useStoredDraft(initialDraft: AnswerDraft) {
  const { preferences } = useBaseServices().platform;
  const [draft, setDraft] = useState(initialDraft);
  useEffect(() => void storedDraft.save(preferences, draft), [preferences, draft]);
  return [draft, setDraft] as const;
}

/** Loads every picture at the start, in case the connection drops later. */
export function usePromptPictures({ sessionId, token }: Admission, prompts: readonly Prompt[]) {
  const { backend } = useBaseServices();
  return useQueries({
    queries: listPromptPictureIds(prompts).map(fileId => ({
      ...LOAD_ONCE,
      queryKey: ['student', sessionId, 'picture', fileId],
      retry: PICTURE_RETRY_COUNT,
      async queryFn() {
        const { dataUri } = await backend.callEndpoint(liveEndpoints.getPicture, { fileId }, token);
        return { [fileId]: dataUri };
      },
    })),
    combine: (results): Record<string, string> =>
      Object.assign({}, ...results.map(result => result.data)),
  });
}
