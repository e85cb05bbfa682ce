import * as z from 'zod';
import { computeStandings } from '../../../src/domain/live/standings';
import type { Database, Queryable } from '../../database/database';
import { closeSession } from '../classroom/closeSession';
import { createSqlParticipantStore, listParticipants } from './sqlParticipantStore';
import { promptsRow, RULES_COLUMNS, rulesRow } from './sqlRows';
import { listResponses, type LiveStore } from './store';

const activityRow = rulesRow.extend({ digest: z.string(), hiddenWords: z.array(z.string()) });
const pictureRow = z.object({ data_uri: z.string() }).transform(row => row.data_uri);

/** Ranks are stored so that each student's read of their own costs one row, not the whole class. */
async function saveStandings(transaction: Queryable, sessionId: string): Promise<void> {
  const responses = listResponses(await listParticipants(transaction, sessionId));
  const { rankedEntries, averagePoints } = computeStandings(responses);
  const ranksByDeviceId = Object.fromEntries(
    rankedEntries.map(entry => [entry.deviceId, entry.rank]),
  );
  await transaction.execute(
    'UPDATE live_participants SET rank = ($2::jsonb -> device_id)::integer WHERE session_id = $1',
    [sessionId, JSON.stringify(ranksByDeviceId)],
  );
  await transaction.execute(
    'UPDATE live_activities SET response_count = $2, average_points = $3 WHERE session_id = $1',
    [sessionId, responses.length, averagePoints],
  );
}

export function createSqlLiveStore(db: Database): LiveStore {
  return {
    ...createSqlParticipantStore(db),

    async insertActivity(sessionId, { digest, kind, language, scoreVisibility, rules, prompts }) {
      const lists = [JSON.stringify(rules), JSON.stringify(prompts)];
      await db.execute(
        `INSERT INTO live_activities
           (session_id, digest, kind, language, score_visibility, rules, prompts)
         VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
        [sessionId, digest, kind, language, scoreVisibility, ...lists],
      );
    },

    findActivity: sessionId =>
      db.queryOptional(
        activityRow,
        `SELECT ${RULES_COLUMNS}, digest, hidden_words AS "hiddenWords"
         FROM live_activities activity WHERE session_id = $1`,
        [sessionId],
      ),

    async listPrompts(sessionId) {
      const row = await db.queryOptional(
        promptsRow,
        'SELECT prompts FROM live_activities WHERE session_id = $1',
        [sessionId],
      );
      return row?.prompts ?? [];
    },

    async savePicture(sessionId, fileId, dataUri) {
      await db.execute(
        `INSERT INTO live_pictures (session_id, file_id, data_uri) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING`,
        [sessionId, fileId, dataUri],
      );
    },

    findPicture: (sessionId, fileId) =>
      db.queryOptional(
        pictureRow,
        'SELECT data_uri FROM live_pictures WHERE session_id = $1 AND file_id = $2',
        [sessionId, fileId],
      ),

    async saveHiddenWords(sessionId, hiddenWords) {
      await db.execute('UPDATE live_activities SET hidden_words = $2 WHERE session_id = $1', [
        sessionId,
        JSON.stringify(hiddenWords),
      ]);
    },

    endActivity: (sessionId, now) =>
      closeSession(db, sessionId, now, transaction => saveStandings(transaction, sessionId)),
  };
}
