import * as Speech from 'expo-speech';
import fc from 'fast-check';
import { useSettings } from '@/state/settings';
import { MAX_PIECE_CHARS, speechPieces } from '../logic/pieces';
import { speak } from '../logic/speak';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn((_, options) => options.onDone()),
  stop: async () => undefined,
}));

const VOICES = [
  { identifier: 'plain', language: 'es-MX', quality: 'Default' },
  { identifier: 'natural', language: 'es_ES', quality: 'Enhanced' },
];

test('a long text just after launch is read in pieces, once the voices have been listed', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValueOnce([]).mockResolvedValue(VOICES);
  useSettings.setState({ speechRate: 0.75 });
  const text = '¿Dónde está la estación? '.repeat(200).trim();
  expect(await speak(text, 'es')).toBe(true);
  const pieces = Speech.speak.mock.calls.map(([piece]) => piece);
  expect(pieces.join(' ')).toBe(text);
  expect(pieces.every((piece) => piece.endsWith('?') && piece.length <= MAX_PIECE_CHARS)).toBe(
    true,
  );
  expect(Speech.speak.mock.calls[0][1]).toMatchObject({ voice: 'natural', rate: 0.75 });
});

test("the chosen voice is used, and a language with none is not read in another's", async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue(VOICES);
  Speech.speak.mockClear();
  useSettings.setState({ voices: { es: 'plain' } });
  await speak('Hola', 'es');
  expect(await speak('Sawubona', 'zu')).toBe(false);
  expect(Speech.speak.mock.calls).toMatchObject([['Hola', { voice: 'plain' }]]);
});

test('pieces lose nothing and stay short, whatever the text', () => {
  const unit = fc.constantFrom('a', 'word ', '. ', '。', '語', '😊', '\n', ' ');
  const squeezed = (text) => text.replace(/\s/g, '');
  const property = fc.property(fc.string({ unit, maxLength: 900, size: 'max' }), (text) => {
    const pieces = speechPieces(text);
    expect(squeezed(pieces.join(''))).toBe(squeezed(text));
    expect(pieces.filter((piece) => [...piece].length > MAX_PIECE_CHARS)).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
