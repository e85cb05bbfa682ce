import pg from 'pg';
import * as z from 'zod';
import type { Database } from '../../database/database';
import { closeSession } from '../classroom/closeSession';
import type { AttendanceStore } from './store';

const NUMBER_CONSTRAINT = 'attendance_devices_session_id_student_number_key';

const MARK_COLUMNS = `student_number AS number, name, attempt_id AS "attemptId",
  (extract(epoch FROM marked_at) * 1000)::float8 AS "markedAt",
  refused_numbers AS "refusedNumbers"`;

const markRow = z.object({
  number: z.string(),
  name: z.string(),
  attemptId: z.string(),
  markedAt: z.number(),
  refusedNumbers: z.array(z.string()),
});

const deviceStateRow = z.object({
  hasEnded: z.boolean(),
  rosterSize: z.number(),
  isKnown: z.boolean(),
  mark: markRow.nullable(),
});

const idRow = z.object({ id: z.string() });
const countsRow = z.object({ markCount: z.number(), typingCount: z.number() });

export function createSqlAttendanceStore(db: Database): AttendanceStore {
  return {
    async listSessionIdsOpenSince(time) {
      const rows = await db.queryRows(
        idRow,
        `SELECT id FROM classroom_sessions
         WHERE kind = 'attendance' AND (ended_at IS NULL OR ended_at > $1)`,
        [new Date(time)],
      );
      return rows.map(row => row.id);
    },

    findDeviceState: ({ sessionId, deviceId }) =>
      db.queryOptional(
        deviceStateRow,
        `SELECT ended_at IS NOT NULL AS "hasEnded", roster_size AS "rosterSize",
           device.device_id IS NOT NULL AS "isKnown",
           CASE WHEN device.number IS NOT NULL THEN to_json(device) END AS mark
         FROM classroom_sessions
         LEFT JOIN (
           SELECT device_id, ${MARK_COLUMNS} FROM attendance_devices
           WHERE session_id = $1 AND device_id = $2
         ) device ON true
         WHERE id = $1`,
        [sessionId, deviceId],
      ),

    async setTypingUntil({ sessionId, deviceId }, time) {
      await db.execute(
        `INSERT INTO attendance_devices (session_id, device_id, typing_until) VALUES ($1, $2, $3)
         ON CONFLICT (session_id, device_id) DO UPDATE SET typing_until = $3`,
        [sessionId, deviceId, new Date(time)],
      );
    },

    async insertMark({ sessionId, deviceId }, { number, name, attemptId, markedAt }) {
      try {
        const insertedCount = await db.execute(
          `INSERT INTO attendance_devices AS existing
             (session_id, device_id, student_number, name, attempt_id, marked_at)
           SELECT $1, $2, $3, $4, $5, $6 WHERE (SELECT hold_session_open($1))
           ON CONFLICT (session_id, device_id) DO UPDATE
           SET student_number = $3, name = $4, attempt_id = $5, marked_at = $6
           WHERE existing.marked_at IS NULL`,
          [sessionId, deviceId, number, name, attemptId, new Date(markedAt)],
        );
        return insertedCount === 1;
      } catch (error) {
        if (error instanceof pg.DatabaseError && error.constraint === NUMBER_CONSTRAINT) {
          return false;
        }
        throw error;
      }
    },

    async addRefusedNumber({ sessionId, deviceId }, number, maxCount) {
      await db.execute(
        `UPDATE attendance_devices SET refused_numbers = array_append(refused_numbers, $3)
         WHERE session_id = $1 AND device_id = $2
           AND $3 <> ALL (refused_numbers) AND cardinality(refused_numbers) < $4`,
        [sessionId, deviceId, number, maxCount],
      );
    },

    async deleteMark(sessionId, number) {
      await db.execute(
        `DELETE FROM attendance_devices
         WHERE session_id = $1 AND student_number = $2 AND (SELECT hold_session_open($1))`,
        [sessionId, number],
      );
    },

    listMarks: sessionId =>
      db.queryRows(
        markRow,
        `SELECT ${MARK_COLUMNS} FROM attendance_devices
         WHERE session_id = $1 AND marked_at IS NOT NULL ORDER BY marked_at, student_number`,
        [sessionId],
      ),

    countDevices: (sessionId, now) =>
      db.queryOne(
        countsRow,
        `SELECT count(marked_at)::int AS "markCount",
           count(*) FILTER (WHERE marked_at IS NULL AND typing_until > $2)::int AS "typingCount"
         FROM attendance_devices WHERE session_id = $1`,
        [sessionId, new Date(now)],
      ),

    endSession: (sessionId, now) => closeSession(db, sessionId, now),
  };
}
