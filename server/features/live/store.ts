import type { Prompt, PublishedActivity } from '../../../src/contract/liveSchemas';
import type { Points } from '../../../src/domain/common/points';
import type { RosterEntry } from '../../../src/domain/course/roster';
import type { AnswerRule } from '../../../src/domain/live/answerRules';
import type { Answer } from '../../../src/domain/live/records';
import type { JoinedDevice } from '../classroom/admitStudent';

export interface ActivityRules extends Omit<PublishedActivity, 'items'> {
  rules: AnswerRule[];
}

export interface StoredActivity extends ActivityRules {
  digest: string;
  hiddenWords: string[];
}

interface Submission {
  attemptId: string;
  answers: Answer[];
  points: Points;
  submittedAt: number;
}

/** `number` is normalized. */
export interface Participant extends RosterEntry {
  deviceId: string;
  submission: Submission | null;
  rank: number | null;
}

/** Everything that a student's request needs, which is read in one query. */
export interface StudentState extends ActivityRules {
  digest: string;
  hasEnded: boolean;
  rosterSize: number;
  responseCount: number;
  averagePoints: number | null;
  participant: Participant | null;
}

export interface LiveStore {
  /** Does nothing when the session already has an activity. */
  insertActivity(
    sessionId: string,
    activity: ActivityRules & { digest: string; prompts: Prompt[] },
  ): Promise<void>;
  findActivity(sessionId: string): Promise<StoredActivity | null>;
  listPrompts(sessionId: string): Promise<Prompt[]>;
  savePicture(sessionId: string, fileId: string, dataUri: string): Promise<void>;
  findPicture(sessionId: string, fileId: string): Promise<string | null>;
  saveHiddenWords(sessionId: string, hiddenWords: string[]): Promise<void>;
  /** Closes the session and stores ranks and the average, atomically and only once. */
  endActivity(sessionId: string, now: number): Promise<void>;

  findStudentState(device: JoinedDevice): Promise<StudentState | null>;
  /** Ordered by number. */
  listParticipants(sessionId: string): Promise<Participant[]>;
  /** Returns false, and changes nothing, when the device or the number has submitted. */
  saveParticipant(device: JoinedDevice, identity: RosterEntry): Promise<boolean>;
  /** As saveParticipant, and also false when the device has not joined or the session is closed. */
  saveSubmission(device: JoinedDevice, submission: Submission): Promise<boolean>;
  /** Does nothing when the session is closed. */
  deleteParticipants(sessionId: string, number: string): Promise<void>;
}

/** Returns the participants who have submitted, each with the fields of the submission. */
export function listResponses(participants: readonly Participant[]) {
  return participants.flatMap(({ deviceId, name, submission }) =>
    submission ? { deviceId, name, ...submission } : [],
  );
}
