import { expect, test, vi } from 'vitest';
import { redactError } from '../../src/domain/settings/redactError';
import { loadDeviceSettings } from '../../src/services/settings/loadDeviceSettings';
import { startCrashReports } from '../../src/services/settings/startCrashReports';
import { createTestWorkspace } from '../support/createTestWorkspace';

test('collection is on only between consent and signing out', async () => {
  const settings = await loadDeviceSettings((await createTestWorkspace()).replica);
  const setCollectionEnabled = vi.fn();
  const stopReports = startCrashReports({ setCollectionEnabled }, settings);
  await settings.saveSettings({ sendsCrashReports: true });
  await stopReports();
  expect(setCollectionEnabled.mock.calls).toEqual([[false], [true], [false]]);
});

test('a redacted error keeps its type and frames, and no line of its message', () => {
  const { message, stack } = redactError(new TypeError('Ravensworth\n    at Ravensworth:1:2'));
  expect(message).toBe('TypeError');
  expect(stack).toContain('crashReports.test.ts');
  expect(stack).not.toContain('Ravensworth');
});
