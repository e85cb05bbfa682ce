import { setImmediate as flushPromises } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createCoalescer } from '../../../src/domain/classroom/createCoalescer';

test('calls during a run cause one more run, for their own key only', async () => {
  const task = vi.fn(async () => undefined);
  const requestRun = createCoalescer(task);
  for (const key of ['a', 'a', 'b', 'a', 'a']) requestRun(key);
  await flushPromises();
  expect(task.mock.calls.flat()).toEqual(['a', 'b', 'a']);
});
