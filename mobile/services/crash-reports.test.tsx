import Constants from 'expo-constants';
import { reportCrash, startCrashReports } from './crash-reports';

const mockSent = [];
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => global.ErrorUtils.setGlobalHandler((error) => mockSent.push(error)),
  recordError: (_crashlytics, error) => mockSent.push(error),
}));

test('only crashes are reported, only in a build that has Firebase, and without their message', async () => {
  const error = new TypeError('Anna Keller wrote:\n    at home with the flu');
  ErrorUtils.setGlobalHandler(() => {});
  await startCrashReports();
  reportCrash(error);
  expect(mockSent).toEqual([]);

  Constants.expoConfig.extra.crashReports = true;
  await startCrashReports();
  ErrorUtils.getGlobalHandler()(error, false);
  ErrorUtils.getGlobalHandler()(error, true);
  reportCrash(error);

  expect(mockSent.map(({ message }) => message)).toEqual(['TypeError', 'TypeError']);
  expect(mockSent[0].stack).toContain('crash-reports.test');
  expect(mockSent[0].stack).not.toMatch(/Anna|flu/);
});
