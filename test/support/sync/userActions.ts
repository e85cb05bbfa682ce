import type { RandomSource } from '../../../src/domain/common/random';
import type { RecordKind } from '../../../src/domain/workspace/recordKinds';
import { restoreConflict } from '../../../src/services/sync/conflictLog';
import { UserFacingError } from '../../../src/services/userFacingError';
import type { Transaction } from '../../../src/services/workspace/transaction';
import type { SyncDevice } from './createSyncDevice';

/** Few ids, so that devices often edit the same record. */
const CHILD_NAMES = ['a', 'b', 'c'];

interface ActionContext {
  device: SyncDevice;
  random: RandomSource;
  /** Returns a new id, which the edited record carries as its `name`. */
  createEditId(): string;
}

type UserAction = (context: ActionContext) => Promise<void>;

export function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[Math.floor(random() * items.length)];
}

/** Sync treats a body as opaque, so the simulated records have only an id, a scope and a name. */
function putNamedRecord(transaction: Transaction, kind: RecordKind, fields: object, name: string) {
  transaction.putRecord(kind, { ...fields, name } as never);
}

/** Returns an action that writes something about a random record of `kind`, if there is one. */
function actOn(
  kind: RecordKind,
  write: (transaction: Transaction, record: { id: string }, context: ActionContext) => void,
): UserAction {
  return async context => {
    const { workspace } = context.device;
    const record = pickItem(await workspace.listRecords(kind), context.random);
    if (record) await workspace.runTransaction(transaction => write(transaction, record, context));
  };
}

const editRecord = (kind: RecordKind) =>
  actOn(kind, (transaction, record, { createEditId }) =>
    putNamedRecord(transaction, kind, record, createEditId()),
  );

const deleteRecord = (kind: RecordKind) =>
  actOn(kind, (transaction, { id }) => transaction.deleteRecord(kind, id));

const putChild = (parentKind: 'course' | 'exam', kind: RecordKind) =>
  actOn(parentKind, (transaction, parent, { random, createEditId }) => {
    const id = `${parent.id}/${pickItem(CHILD_NAMES, random)}`;
    const fields = { ...parent, id, [`${parentKind}Id`]: parent.id };
    putNamedRecord(transaction, kind, fields, createEditId());
  });

const createCourse: UserAction = ({ device, createEditId }) =>
  device.workspace.runTransaction(transaction => {
    const id = createEditId();
    putNamedRecord(transaction, 'course', { id }, id);
  });

const addPicture = actOn('exam', (transaction, exam, { createEditId }) => {
  const id = createEditId();
  const content = { name: id, mimeType: 'image/jpeg', bytes: Uint8Array.of(1, 2, 3) };
  transaction.putFile({ ...exam, ...content, id, examId: exam.id });
});

const restoreFromLog: UserAction = async ({ device, random }) => {
  const group = pickItem(await device.listConflicts(), random);
  if (!group) return;
  await restoreConflict(device.replica, group).catch(error => {
    if (!(error instanceof UserFacingError)) throw error;
  });
};

export const SETUP_ACTIONS: UserAction[] = [
  createCourse,
  putChild('course', 'exam'),
  putChild('course', 'question'),
  putChild('exam', 'sheetResult'),
];

const WEIGHTED_ACTIONS: [UserAction, number][] = [
  [putChild('course', 'question'), 5],
  [putChild('exam', 'sheetResult'), 4],
  [putChild('course', 'exam'), 2],
  [editRecord('question'), 4],
  [editRecord('course'), 2],
  [addPicture, 2],
  [createCourse, 1],
  [deleteRecord('question'), 2],
  [deleteRecord('sheetResult'), 1],
  [deleteRecord('file'), 1],
  [actOn('exam', (transaction, { id }) => transaction.deleteExam(id)), 1],
  [actOn('course', (transaction, { id }) => transaction.deleteCourse(id)), 1],
  [restoreFromLog, 3],
];

export const USER_ACTIONS = WEIGHTED_ACTIONS.flatMap(([action, weight]) =>
  Array<UserAction>(weight).fill(action),
);
