import { beforeEach, expect, jest, test } from '@jest/globals';
import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from '../../src/platform/native/crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  deleteUnsentReports: jest.fn(),
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
}));

const errorWithName = new RangeError('No result for Ayşe Yılmaz');
const redactedError = new Error('RangeError');

function createReporter(isCrashlyticsCollectionEnabled: boolean) {
  jest.mocked(getApps).mockReturnValue([{ name: '[DEFAULT]' }]);
  jest.mocked(getCrashlytics).mockReturnValue({ isCrashlyticsCollectionEnabled });
  return createCrashlyticsReporter();
}

beforeEach(() => void jest.clearAllMocks());

test('a build without Firebase configuration never calls Crashlytics', () => {
  jest.mocked(getApps).mockReturnValue([]);
  expect(createCrashlyticsReporter()).toBeUndefined();
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('no error is recorded while collection is off', () => {
  createReporter(false).reportError(errorWithName);
  expect(recordError).not.toHaveBeenCalled();
});

test('a reported error is recorded without its message', () => {
  createReporter(true).reportError(errorWithName);
  expect(recordError).toHaveBeenCalledWith(expect.anything(), redactedError);
});

test("an uncaught error reaches Crashlytics' handler without its message", () => {
  const handleUncaughtError = jest.fn();
  ErrorUtils.setGlobalHandler(handleUncaughtError);
  createReporter(true);
  ErrorUtils.getGlobalHandler()(errorWithName, true);
  expect(handleUncaughtError).toHaveBeenCalledWith(redactedError, true);
});

test('turning collection on deletes the reports stored while it was off', async () => {
  await createReporter(false).setCollectionEnabled(true);
  expect(deleteUnsentReports).toHaveBeenCalled();
});
