import type { AccreditationRecords } from '../accreditation/records';
import type { AnalysisRecords } from '../analysis/records';
import type { AttendanceRecords } from '../attendance/records';
import type { BankRecords } from '../bank/records';
import type { ClassroomRecords } from '../classroom/records';
import type { CourseRecords } from '../course/records';
import type { ExamRecords } from '../exam/records';
import type { GradingRecords } from '../grading/records';
import type { LiveRecords } from '../live/records';
import type { OutcomeRecords } from '../outcomes/records';
import type { PlanRecords } from '../plan/records';
import type { SettingsRecords } from '../settings/records';
import type { SheetRecords } from '../sheet/records';
import type { SyncRecords } from '../sync/records';
import type { StoredFile } from './record';

/** Every kind of record in a workspace, by the name under which it is stored. */
export interface RecordsByKind
  extends
    AccreditationRecords,
    AnalysisRecords,
    AttendanceRecords,
    BankRecords,
    ClassroomRecords,
    CourseRecords,
    ExamRecords,
    GradingRecords,
    LiveRecords,
    OutcomeRecords,
    PlanRecords,
    SettingsRecords,
    SheetRecords,
    SyncRecords {
  file: StoredFile;
}

export type RecordKind = keyof RecordsByKind;
