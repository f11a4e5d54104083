import { useHistory } from '@/state/history';
import {
  emit,
  emitResult,
  ExpoSpeechRecognitionModule as recognizer,
} from '@/tests/jest/recognizer';
import { fakeAppTimers, pass } from '@/tests/jest/time';
import { mockBackend } from '@/tests/msw/backend';
import { Recording } from '../logic/recording';

const { counted } = mockBackend();
const history = () => useHistory.getState().items;
let recording;
const state = () => recording.state.getState();

async function record({ conversation = false } = {}) {
  recording = new Recording({ source: 'es', target: 'en' }, conversation);
  await pass(0);
}

async function stop() {
  recording.stop();
  emit('end');
  await pass(0);
}

// Android's order of events when it hears nothing for a few seconds.
async function recognizerGivesUp() {
  emit('nomatch');
  emit('error', { error: 'no-speech' });
  emit('end');
  await pass(1_000);
}

beforeEach(async () => {
  fakeAppTimers();
  recognizer.start.mockClear();
  await useHistory.clear();
});
afterEach(stop);

test('each final segment is translated, and Stop saves one item that counts once', async () => {
  await record();
  emitResult('Buenos', false);
  expect(state().partial).toBe('Buenos');
  emitResult('Buenos días.', true);
  await pass(0);
  expect(recording.phrase().translatedText).toBe('en: Buenos días.');
  expect(history()).toEqual([]);
  emitResult(' Un café.', true);
  await stop();
  expect(history()).toMatchObject([{ mode: 'voice', sourceText: 'Buenos días. Un café.' }]);
  expect(counted.size).toBe(1);
});

test('a partial followed by Stop and an error is still translated and saved', async () => {
  await record();
  emitResult('dos cafés por favor', false);
  recording.stop();
  emit('error', { error: 'client' });
  emit('end');
  await pass(0);
  expect(history()).toMatchObject([{ translatedText: 'en: dos cafés por favor' }]);
  expect(state()).toMatchObject({ phase: 'ended' });
  expect(state().failure).toBeUndefined();
  expect(counted.size).toBe(1);
});

test("listening outlasts the recogniser's own pauses, until a minute of silence", async () => {
  await record();
  emitResult('Necesito un taxi', true);
  await pass(14_000);
  await recognizerGivesUp();
  expect(recognizer.start).toHaveBeenCalledTimes(2);
  emitResult('al aeropuerto', true);
  await pass(59_999);
  expect(state().phase).toBe('listening');
  await pass(2_001);
  expect(state()).toMatchObject({ phase: 'ended', stoppedBy: 'silence' });
  expect(history()).toMatchObject([{ sourceText: 'Necesito un taxi al aeropuerto' }]);
});

test('a recording stops after five minutes', async () => {
  await record();
  for (let spoken = 0; spoken < 6; spoken++) {
    expect(state().phase).toBe('listening');
    emitResult('hola', false);
    await pass(50_000);
  }
  emit('end');
  await pass(0);
  expect(state()).toMatchObject({ phase: 'ended', stoppedBy: 'length' });
  expect(history()).toMatchObject([{ sourceText: 'hola' }]);
});

test('silence costs nothing', async () => {
  await record();
  await recognizerGivesUp();
  await stop();
  expect([history().length, counted.size]).toEqual([0, 0]);
});

test('a conversation changes direction each turn and counts once', async () => {
  await record({ conversation: true });
  for (const words of ['¿Tiene mesa?', 'For two?']) {
    emitResult(words, true);
    emit('end');
    await pass(0);
  }
  await stop();
  expect(recognizer.start.mock.calls.map(([{ lang }]) => lang)).toEqual([
    'es-ES',
    'en-US',
    'es-ES',
  ]);
  expect(history()).toMatchObject([
    { sourceText: '¿Tiene mesa?\nes: For two?', translatedText: 'en: ¿Tiene mesa?\nFor two?' },
  ]);
  expect(counted.size).toBe(1);
});

test('without permission nothing listens', async () => {
  recognizer.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await record();
  expect(state()).toMatchObject({ phase: 'ended', failure: 'denied' });
  expect(recognizer.start).not.toHaveBeenCalled();
});
