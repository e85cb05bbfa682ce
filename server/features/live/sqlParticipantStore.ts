import pg from 'pg';
import * as z from 'zod';
import type { Database, Queryable } from '../../database/database';
import { PARTICIPANT_COLUMNS, participantRow, RULES_COLUMNS, rulesRow } from './sqlRows';
import type { LiveStore, Participant } from './store';

const UNIQUE_VIOLATION = '23505';

const studentStateRow = rulesRow.extend({
  digest: z.string(),
  hasEnded: z.boolean(),
  rosterSize: z.number(),
  responseCount: z.number(),
  averagePoints: z.number().nullable(),
  participant: participantRow.nullable(),
});

export function listParticipants(db: Queryable, sessionId: string): Promise<Participant[]> {
  return db.queryRows(
    participantRow,
    `SELECT ${PARTICIPANT_COLUMNS} FROM live_participants
     WHERE session_id = $1 ORDER BY student_number, device_id`,
    [sessionId],
  );
}

export function createSqlParticipantStore(db: Database) {
  return {
    findStudentState: ({ sessionId, deviceId }) =>
      db.queryOptional(
        studentStateRow,
        `SELECT ${RULES_COLUMNS}, digest,
           ended_at IS NOT NULL AS "hasEnded", roster_size AS "rosterSize",
           response_count AS "responseCount", average_points AS "averagePoints",
           to_json(participant) AS participant
         FROM live_activities activity
         JOIN classroom_sessions session ON session.id = $1
         LEFT JOIN (
           SELECT ${PARTICIPANT_COLUMNS} FROM live_participants
           WHERE session_id = $1 AND device_id = $2
         ) participant ON true
         WHERE activity.session_id = $1`,
        [sessionId, deviceId],
      ),

    listParticipants: sessionId => listParticipants(db, sessionId),

    async saveParticipant({ sessionId, deviceId }, { number, name }) {
      const savedCount = await db.execute(
        `INSERT INTO live_participants AS existing
           (session_id, device_id, student_number, name)
         SELECT $1, $2, $3, $4 WHERE NOT EXISTS (
           SELECT FROM live_participants
           WHERE session_id = $1 AND student_number = $3 AND submitted_at IS NOT NULL
         )
         ON CONFLICT (session_id, device_id) DO UPDATE SET student_number = $3, name = $4
         WHERE existing.submitted_at IS NULL`,
        [sessionId, deviceId, number, name],
      );
      return savedCount === 1;
    },

    async saveSubmission({ sessionId, deviceId }, { attemptId, answers, points, submittedAt }) {
      try {
        const savedCount = await db.execute(
          `UPDATE live_participants SET attempt_id = $3, answers = $4, points = $5, submitted_at = $6
           WHERE session_id = $1 AND device_id = $2 AND submitted_at IS NULL
             AND (SELECT hold_session_open($1))`,
          [sessionId, deviceId, attemptId, JSON.stringify(answers), points, new Date(submittedAt)],
        );
        return savedCount === 1;
      } catch (error) {
        if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) return false;
        throw error;
      }
    },

    async deleteParticipants(sessionId, number) {
      await db.execute(
        `DELETE FROM live_participants
         WHERE session_id = $1 AND student_number = $2 AND (SELECT hold_session_open($1))`,
        [sessionId, number],
      );
    },
  } satisfies Partial<LiveStore>;
}
