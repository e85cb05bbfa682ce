import type { CourseRecord } from '../workspace/record';

export interface LiveActivity extends CourseRecord {
  kind: 'quiz' | 'poll' | 'cloud' | 'ranking';
  state: 'draft' | 'running' | 'ended';
}

export interface LiveRecords {
  liveActivity: LiveActivity;
}
