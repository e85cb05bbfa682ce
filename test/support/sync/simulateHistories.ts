import { ConnectionError } from '../../../src/contract/errors';
import { syncEndpoints } from '../../../src/contract/sync';
import { createSeededRandom, type RandomSource } from '../../../src/domain/common/random';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/common/time';
import { listMissingFiles } from '../../../src/services/workspace/fileContents';
import type { Fault } from '../createMemoryBackend';
import { createDirectServer, type DirectServer } from './createDirectServer';
import { createLinkedDevice, openSyncDevice, type SyncDevice } from './createSyncDevice';
import { pickItem, SETUP_ACTIONS, USER_ACTIONS } from './userActions';

const STEP_COUNT = 40;
const MAX_FINAL_PASSES = 4;
const USER_ACTION_RATIO = 0.6;
/** One is drawn for each request. */
const FAULTS: (Fault | null)[] = [
  { kind: 'fail' },
  { kind: 'loseResponse' },
  ...Array(6).fill(null),
];

type Device = SyncDevice & { server: DirectServer };

async function syncUnreliably(device: Device, random: RandomSource): Promise<void> {
  device.server.setFaults(() => pickItem(FAULTS, random));
  await device.client.runRound().catch(error => {
    if (!(error instanceof ConnectionError)) throw error;
  });
  device.server.setFaults(() => null);
}

async function restartDevice(device: Device): Promise<void> {
  const { server, database, clock } = device;
  Object.assign(device, await openSyncDevice(server, { database, clock }));
}

async function skewClock(device: Device, random: RandomSource): Promise<void> {
  device.clock.advanceBy(Math.round((random() - 0.5) * 2 * DAY_MS));
}

async function toggleSync({ replica, client }: Device): Promise<void> {
  if (await replica.readState('syncLink')) await client.removeLink();
  else await client.linkWithKnownCode();
}

const DEVICE_EVENTS = [...Array(9).fill(syncUnreliably), restartDevice, skewClock, toggleSync];

async function selectValues({ replica }: Device, sql: string): Promise<string[]> {
  return (await replica.queryRows<{ value: string }>(sql)).map(row => row.value);
}

const listCurrentEditIds = (device: Device) =>
  selectValues(device, `SELECT body ->> '$.name' AS value FROM records WHERE state = 'live'`);

const listLoggedEditIds = (device: Device) =>
  selectValues(
    device,
    `SELECT body ->> '$.discarded.body' ->> '$.name' AS value
     FROM records WHERE kind = 'syncConflict' AND state = 'live'`,
  );

async function dumpDevice({ replica }: Device): Promise<string> {
  return JSON.stringify([
    await replica.queryRows('SELECT * FROM records ORDER BY kind, id'),
    await replica.queryRows('SELECT * FROM file_contents ORDER BY id'),
  ]);
}

/** Runs random steps, and returns the edits that no user has knowingly replaced or deleted. */
async function runSteps(devices: Device[], random: RandomSource): Promise<string[]> {
  const expectedEditIds = new Set<string>();
  let editCount = 0;
  function createEditId(): string {
    const editId = `edit-${editCount++}`;
    expectedEditIds.add(editId);
    return editId;
  }

  for (const action of SETUP_ACTIONS) await action({ device: devices[0], random, createEditId });
  for (const device of devices) {
    await device.client.runRound();
    await skewClock(device, random);
  }
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = pickItem(devices, random);
    devices.forEach(({ clock }) => clock.advanceBy(MINUTE_MS));
    if (random() >= USER_ACTION_RATIO) {
      await pickItem(DEVICE_EVENTS, random)(device, random);
      continue;
    }
    const idsBefore = await listCurrentEditIds(device);
    await pickItem(USER_ACTIONS, random)({ device, random, createEditId });
    const idsAfter = await listCurrentEditIds(device);
    idsBefore.filter(id => !idsAfter.includes(id)).forEach(id => expectedEditIds.delete(id));
  }
  return [...expectedEditIds];
}

/** Merging can add log entries, so passes repeat until one uploads nothing. False if none does. */
async function syncUntilIdle(devices: Device[], server: DirectServer): Promise<boolean> {
  for (let passIndex = 0; passIndex < MAX_FINAL_PASSES; passIndex++) {
    for (const { client } of devices) await client.runRound();
    if (server.takeInputs(syncEndpoints.pushBlobs).length === 0) return true;
  }
  return false;
}

async function simulateHistory(random: RandomSource) {
  const server = createDirectServer();
  const addDevice = async () => ({ ...(await createLinkedDevice(server)), server });
  const devices = [await addDevice(), await addDevice(), await addDevice()];
  const expectedEditIds = await runSteps(devices, random);
  for (const { replica, client } of devices) {
    if (!(await replica.readState('syncLink'))) await client.linkWithKnownCode();
  }
  const isIdle = await syncUntilIdle(devices, server);

  const [device] = devices;
  const keptIds = [...(await listCurrentEditIds(device)), ...(await listLoggedEditIds(device))];
  const missingFileIds = (await listMissingFiles(device.replica)).map(file => file.id);
  const isLost = (id: string) => !keptIds.includes(id) || missingFileIds.includes(id);
  const outcome = {
    conflictCount: (await device.listConflicts()).length,
    lostEditCount: expectedEditIds.filter(isLost).length,
    hasDiverged: !isIdle || new Set(await Promise.all(devices.map(dumpDevice))).size > 1,
  };
  await Promise.all(devices.map(({ workspace }) => workspace.close()));
  return outcome;
}

/** Runs the real sync code on three devices with skewed clocks, deletes, faults and restarts. */
export async function simulateHistories(historyCount: number, seed: number) {
  const random = createSeededRandom(seed);
  const totals = { histories: historyCount, conflicts: 0, lostEdits: 0, diverged: 0 };
  for (let historyIndex = 0; historyIndex < historyCount; historyIndex++) {
    const outcome = await simulateHistory(createSeededRandom(random() * 2 ** 32));
    totals.conflicts += outcome.conflictCount;
    totals.lostEdits += outcome.lostEditCount;
    totals.diverged += Number(outcome.hasDiverged);
  }
  return totals;
}
