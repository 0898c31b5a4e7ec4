import Constants from 'expo-constants';

/** Only the kind of error and where it happened: a message can quote a name, an id or someone's text. */
function withoutContent(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join('\n') });
}

let record: ((error: Error) => void) | undefined;

/** Does nothing in a build that was not given the Google services files, which has no Firebase in it. */
export async function startCrashReports(): Promise<void> {
  if (!Constants.expoConfig?.extra?.crashReports) return;
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const appHandler = ErrorUtils.getGlobalHandler();
  // This installs Crashlytics's own global handler, which would send every error with its message.
  const crashlytics = getCrashlytics();
  const reportingHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal ? reportingHandler(withoutContent(error), true) : appHandler(error, false),
  );
  record = (error) => recordError(crashlytics, error);
}

/** For a crash that the error boundary caught. */
export const reportCrash = (error: unknown): void => record?.(withoutContent(error));
