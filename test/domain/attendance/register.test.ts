import { expect, test } from 'vitest';
import { applyManualMarks } from '../../../src/domain/attendance/markedSession';
import { buildRegister } from '../../../src/domain/attendance/register';

const STUDENT = { number: 'a1', name: 'Mira Tolland', addedAt: 0 };
const STATUSES = { P: 'present', A: 'absent', E: 'excused' };

function buildMarks(letter: string | undefined, fields: object) {
  const status = STATUSES[letter];
  return status ? [{ studentNumber: 'A1', name: 'Typed Name', status, ...fields }] : [];
}

/** Character i of `qr` and `manual` is the mark in the session that starts at time i; "." is none. */
function buildSessions(qr: string, manual = '') {
  const sessions = [...qr].map((letter, index) => ({
    id: `${index}`,
    week: index + 1,
    startedAt: index,
    endedAt: index,
    marks: buildMarks(letter, { source: 'qr', markedAt: 2 }),
  }));
  const manualMarks = sessions.flatMap(({ id }, index) =>
    buildMarks(manual[index], { sessionId: id, source: 'manual', markedAt: 1 }),
  );
  return applyManualMarks(sessions, manualMarks);
}

const buildRow = (sessions, student = STUDENT) => buildRegister(sessions, [student], 70).rows[0];

test('a manual mark wins over a later QR mark', () => {
  expect(buildRow(buildSessions('PP.P', 'AEP')).statuses).toEqual([
    'absent',
    'excused',
    'present',
    'present',
  ]);
});

test('an excused session is left out of the rate', () => {
  expect(buildRow(buildSessions('P..', '..E')).rate).toMatchObject({
    presentCount: 1,
    sessionCount: 2,
    ratio: 0.5,
  });
});

test('a student added mid-term is not absent for earlier sessions', () => {
  const row = buildRow(buildSessions('..P'), { ...STUDENT, addedAt: 2 });
  expect(row).toMatchObject({
    statuses: ['notEnrolled', 'notEnrolled', 'present'],
    rate: { ratio: 1 },
  });
});

test('an open session does not count yet', () => {
  const sessions = buildSessions('P.');
  sessions[1].session.endedAt = null;
  expect(buildRow(sessions).statuses).toEqual(['present']);
});

test.each([
  ['PPPPPPP...', false],
  ['PPPPPP....', true],
  ['', false],
])('the marks "%s" are under a minimum of 70: %s', (marks, expected) => {
  expect(buildRow(buildSessions(marks)).rate.isUnderMinimum).toBe(expected);
});

test('a course without a roster lists those who have marked, under the names that they typed', () => {
  expect(buildRegister(buildSessions('.P.'), [], 70).rows).toMatchObject([
    { name: 'Typed Name', statuses: ['notEnrolled', 'present', 'absent'] },
  ]);
});
