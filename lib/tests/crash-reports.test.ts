const mockRecordError = jest.fn();
const mockStart = jest.fn(() => ErrorUtils.setGlobalHandler(jest.fn()));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: mockStart,
  recordError: mockRecordError,
}));

function loadWith(crashReports) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { crashReports } } }));
  return jest.requireActual('../crash-reports');
}

function errorQuotingTheUser() {
  const error = new SyntaxError('Unexpected "my secret"\n    at home (secret street)');
  error.stack = `SyntaxError: ${error.message}\n    at parse (address at index.bundle:1:20)`;
  return error;
}

beforeEach(() => jest.clearAllMocks());

test('a report has the kind and the stack of an error, and nothing that the user wrote', () => {
  const handler = ErrorUtils.getGlobalHandler();
  const { reportError } = loadWith(true);
  reportError(errorQuotingTheUser());
  reportError('my secret');

  const [first, second] = mockRecordError.mock.calls.map(([, report]) => report);
  expect(first.stack).toBe('SyntaxError\n    at parse (address at index.bundle:1:20)');
  for (const { message, stack } of [first, second]) expect(message + stack).not.toContain('secret');
  expect(ErrorUtils.getGlobalHandler()).toBe(handler);
});

test('a crash in a release build loses its message too', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  const crash = jest.fn();
  ErrorUtils.setGlobalHandler(crash);
  loadWith(true).withholdCrashMessages();
  ErrorUtils.getGlobalHandler()(errorQuotingTheUser(), true);
  expect(crash).toHaveBeenCalledWith(new Error('Message withheld'), true);
});

test("Crashlytics is never started in a build without Firebase's files", () => {
  loadWith(false).reportError(new Error('lost'));
  expect(mockStart).not.toHaveBeenCalled();
});
