import type { QuestionContent } from '../bank/records';
import type { Language } from '../common/language';
import type { RosterEntry } from '../course/roster';
import type { CourseRecord } from '../workspace/record';

export const ACTIVITY_KINDS = ['quiz', 'poll', 'cloud', 'ranking'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export const SCORE_VISIBILITIES = ['onSubmit', 'onResults'] as const;
type ScoreVisibility = (typeof SCORE_VISIBILITIES)[number];

/** A quiz has the bank's three types, a poll `mc`, a cloud `words` and a ranking `order`. */
export const ITEM_TYPES = ['mc', 'tf', 'short', 'words', 'order'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

/** Only a quiz's items have a key and points. */
export interface ActivityItem extends Omit<QuestionContent, 'type' | 'keepOptionOrder'> {
  type: ItemType;
}

/** An option index, a short answer, cloud entries, option indexes from first to last, or a skip. */
export type Answer = number | string | string[] | number[] | null;

export interface ActivityDefinition {
  kind: ActivityKind;
  title: string;
  /** Decides how typed answers are lowercased. */
  language: Language;
  scoreVisibility: ScoreVisibility;
  items: ActivityItem[];
}

/** Its id is also the id of its session on the server. */
export interface LiveActivity extends CourseRecord, ActivityDefinition {
  state: 'draft' | 'running' | 'ended';
  createdAt: number;
  /** Cloud entries that the instructor has hidden, normalized. */
  hiddenWords: string[];
}

export interface LiveResponse extends RosterEntry {
  /** On the server's clock. */
  submittedAt: number;
  answers: Answer[];
}

/** The workspace's copy of an ended activity's responses, under the activity's id. */
export interface LiveResult extends CourseRecord {
  /** On the server's clock. */
  startedAt: number;
  responses: LiveResponse[];
  /** The students on the roster at the end who submitted nothing. */
  absentees: RosterEntry[];
  /** 0 when the course had no roster. */
  rosterCount: number;
}

export interface LiveRecords {
  liveActivity: LiveActivity;
  liveResult: LiveResult;
}
