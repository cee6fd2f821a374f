import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const crashlytics = { app: { name: '[DEFAULT]' } };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getApps).mockReturnValue([crashlytics.app]);
  jest.mocked(getCrashlytics).mockReturnValue(crashlytics);
});

test('starts Crashlytics before the first report, so that it receives uncaught errors', () => {
  createCrashReporter();

  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

test('records a non-fatal error', () => {
  const error = new Error('render failed');

  createCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith(crashlytics, error);
});

test.each([
  ['7', '7'],
  [null, ''],
])('passes the user id %p as %p', (userId, expectedId) => {
  createCrashReporter().setUserId(userId);

  expect(setUserId).toHaveBeenCalledWith(crashlytics, expectedId);
});

test('never calls Crashlytics in a build without Firebase files', () => {
  jest.mocked(getApps).mockReturnValue([]);
  const crashReporter = createCrashReporter();

  crashReporter.setUserId('7');
  crashReporter.recordError(new Error('render failed'));

  for (const mock of [getCrashlytics, setUserId, recordError]) expect(mock).not.toHaveBeenCalled();
});
