import Constants from 'expo-constants';

const HERMES_FRAME = /^ {4}at .+ \(.+\)$/;

/** Keeps an error's kind and call stack. Its message may quote what the user wrote. */
function withoutMessage(error: unknown): Error {
  const report = new Error('Message withheld');
  if (error instanceof Error) {
    const frames = (error.stack ?? '').replace(error.message, '').split('\n');
    report.name = error.name;
    report.stack = [report.name, ...frames.filter((line) => HERMES_FRAME.test(line))].join('\n');
  }
  return report;
}

async function send(report: Error): Promise<void> {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  // Starting Crashlytics installs a handler of its own, which would send messages whole.
  const handler = ErrorUtils.getGlobalHandler();
  const crashlytics = getCrashlytics();
  ErrorUtils.setGlobalHandler(handler);
  recordError(crashlytics, report, report.name);
}

/** Does nothing in a build made without Firebase's files. */
export function reportError(error: unknown): void {
  if (Constants.expoConfig?.extra?.crashReports) send(withoutMessage(error)).catch(() => {});
}
