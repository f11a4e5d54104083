const listeners = new Set();

/** Stands in for the device's recogniser. Tests play its events with `emit`. */
export const ExpoSpeechRecognitionModule = {
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  isRecognitionAvailable: jest.fn(() => true),
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  setCategoryIOS: jest.fn(),
  addListener(name, listener) {
    const entry = { name, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
};

export function emit(name, event = null) {
  for (const entry of [...listeners]) if (entry.name === name) entry.listener(event);
}

export const emitResult = (transcript, isFinal, confidence = 0) =>
  emit('result', { isFinal, results: [{ transcript, confidence, segments: [] }] });
