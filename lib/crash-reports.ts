import Constants from 'expo-constants';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

const enabled = Constants.expoConfig?.extra?.crashReports === true;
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
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws when not linked
  const firebase = require('@react-native-firebase/crashlytics') as Crashlytics;
  // Starting Crashlytics installs a handler of its own, which would send messages whole.
  const handler = ErrorUtils.getGlobalHandler();
  const crashlytics = firebase.getCrashlytics();
  ErrorUtils.setGlobalHandler(handler);
  firebase.recordError(crashlytics, report, report.name);
}

/** Does nothing in a build made without Firebase's files. */
export function reportError(error: unknown): void {
  if (enabled) send(withoutMessage(error)).catch(() => {});
}

/** An uncaught error becomes a native crash, which Crashlytics reports with its message. */
export function withholdCrashMessages(): void {
  if (!enabled || __DEV__) return;
  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crash(withoutMessage(error), isFatal));
}
