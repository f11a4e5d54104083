import { act, renderHook, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { emit, ExpoSpeechRecognitionModule as recognizer } from '@/tests/jest/recognizer';
import { mockBackend, refusal } from '@/tests/msw/backend';
import { recordStorage } from '@/lib/storage/record-storage';
import { createSession, findSession, messagesOf } from '../data/chats';
import { deleteAllChats, sendTurn, setDraft, useExchanges } from '../logic/conversation';
import { ratePronunciation } from '../logic/pronunciation';
import { useDictation } from '../logic/use-dictation';

const { server } = mockBackend();
afterEach(deleteAllChats);

function tutorAnswers(answer = () => HttpResponse.json({ reply: '¡Bien!', corrections: [] })) {
  const bodies = [];
  server.use(
    http.post('*/tutor', async ({ request }) => {
      bodies.push(await request.json());
      return answer();
    }),
  );
  return bodies;
}

const newChat = () => createSession({ lang: 'es', level: 'beginner', topic: null });
const saved = (id) => [...messagesOf(id).getState().items].reverse();
const say = (id, text) => (setDraft(id, text), sendTurn(id));

test('sends the last 30 messages in order', async () => {
  const bodies = tutorAnswers();
  const { id } = newChat();
  for (let turn = 1; turn <= 17; turn++) await say(id, `Frase ${turn}`);
  const texts = bodies.at(-1).messages.map(({ text }) => text);
  expect(texts).toHaveLength(30);
  expect(texts.slice(-3)).toEqual(['Frase 16', '¡Bien!', 'Frase 17']);
  expect(saved(id)).toHaveLength(34);
});

test('a failed turn keeps its draft and what was typed meanwhile, and saves no message', async () => {
  const { id } = newChat();
  tutorAnswers(() => (setDraft(id, 'y tú'), refusal('pro_required')));
  await say(id, 'Estoy bien');
  expect(findSession(id).draft).toBe('Estoy bien y tú');
  expect(useExchanges.getState()[id].failure.code).toBe('pro_required');
  expect(saved(id)).toEqual([]);

  const bodies = tutorAnswers();
  await Promise.all([sendTurn(id), sendTurn(id)]);
  expect(bodies).toHaveLength(1);
  expect(saved(id).map(({ text }) => text)).toEqual(['Estoy bien y tú', '¡Bien!']);
  expect(findSession(id).draft).toBe('');
});

test('deleting all chats leaves nothing behind, not even a reply on its way', async () => {
  tutorAnswers();
  const { id } = newChat();
  await say(id, 'Hola');
  let deleting;
  tutorAnswers(
    () => ((deleting = deleteAllChats()), HttpResponse.json({ reply: 'Tarde', corrections: [] })),
  );
  await say(id, 'Adiós');
  await deleting;
  expect(await recordStorage.keys('tutor-')).toEqual([]);
});

test("a spoken turn is sent on release, with the recogniser's score and least clear words", async () => {
  const bodies = tutorAnswers();
  const session = newChat();
  const { result } = renderHook(() => useDictation(session));
  act(() => result.current.handlers.onPressIn());
  await waitFor(() => expect(recognizer.start).toHaveBeenCalled(), { timeout: 20_000 });
  const segments = [
    { segment: 'Tengo', confidence: 0.9 },
    { segment: 'perros.', confidence: 0.4 },
  ];
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2_000);
  act(() => {
    result.current.handlers.onPressOut();
    emit('result', {
      isFinal: true,
      results: [{ transcript: 'Tengo perros.', confidence: 0.65, segments }],
    });
    emit('end');
  });
  clock.mockRestore();
  await waitFor(() => expect(saved(session.id)).toHaveLength(2), { timeout: 20_000 });
  expect(saved(session.id)[0]).toMatchObject({
    spoken: true,
    pronunciationScore: 65,
    unclearWords: ['perros'],
  });
  expect(bodies[0].messages).toEqual([{ role: 'user', text: 'Tengo perros.', spoken: true }]);
}, 60_000);

test('there is no score where the recogniser rated nothing', () => {
  const unrated = [{ text: 'Hola', confidence: null, words: [] }];
  expect(ratePronunciation(unrated)).toEqual({ pronunciationScore: null, unclearWords: [] });
});
