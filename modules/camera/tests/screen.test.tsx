import './support/use-phone';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { mockBackend } from '@/tests/msw/backend';
import { useSavedPair } from '../data/camera-pair';
import CameraScreen from '../ui/CameraScreen';
import { phone, resetPhone, savePhoto } from './support/phone';
import { line, PHOTO } from './support/scenes';

let mockGranted = true;
jest.mock('expo-image-picker');
jest.mock('@/modules/speech', () => ({ SpeakButton: () => null }));
jest.mock('expo-router', () => ({ useIsFocused: () => true, useFocusEffect() {} }));
jest.mock('expo-camera', () => {
  const ask = async () => ({ granted: mockGranted });
  return {
    CameraView: 'CameraView',
    useCameraPermissions: () => [{ granted: mockGranted }, ask, ask],
  };
});
jest.mock('../ui/ZoomView', () => ({ ZoomView: ({ children }) => children }));

const backend = mockBackend();
const WAIT = { timeout: 30_000 };
const picked = (lines) => ({ assets: [{ uri: savePhoto({ ...PHOTO, lines }) }] });
const MENU = [
  line('Sopa de ajo', 100, 100),
  line('6,50', 600, 100),
  line('Flan', 100, 150),
  line('5,00', 600, 150),
];

beforeEach(async () => {
  resetPhone();
  mockGranted = true;
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  await useSavedPair.loaded;
  useSavedPair.setState({ source: 'auto', target: 'de' });
});

async function start() {
  render(<CameraScreen />);
  await act(async () => {});
}

async function showPhoto() {
  const canvas = await screen.findByTestId('photo-canvas', {}, WAIT);
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
}

async function pick(lines) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked(lines));
  fireEvent.press(screen.getByTestId('camera-gallery'));
  await showPhoto();
}

test('a screen reader walks the dishes with their prices, and can open one', async () => {
  await start();
  await pick(MENU);
  await screen.findByTestId('photo-summary', {}, WAIT);
  const plates = screen.getAllByTestId('photo-overlay');
  expect(plates.map(({ props }) => props['aria-label'])).toEqual([
    'de: Sopa de ajo  6,50',
    'de: Flan  5,00',
  ]);
  fireEvent(plates[1], 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(await screen.findByTestId('block-translation')).toHaveTextContent('de: Flan');
});

test.each([
  [8, 1],
  [14, 0],
])('print %i pixels high gets %i warning that it may be misread', async (size, warnings) => {
  await start();
  await pick([line('Sopa de ajo', 100, 100, { size }), line('Flan', 100, 150, { size })]);
  await screen.findByTestId('photo-summary', {}, WAIT);
  expect(screen.queryAllByTestId('tiny-print')).toHaveLength(warnings);
});

test('every result offers a second reading, which asks before the photo is sent', async () => {
  await start();
  await pick(MENU);
  fireEvent.press(await screen.findByTestId('second-reading', {}, WAIT));
  expect(screen.getByText('Send this photo to our server?')).toBeVisible();
});

test('a script that the phone cannot read is named before the shutter and after it', async () => {
  useSavedPair.setState({ source: 'ru' });
  await start();
  expect(screen.getByTestId('reading-note')).toHaveTextContent(/cannot read Russian/);
  await pick(MENU);
  expect(await screen.findByTestId('send-photo', {}, WAIT)).toBeVisible();
  expect([phone.recognized, backend.requests]).toEqual([[], []]);
});

test('with the camera denied, Settings is offered and the gallery still works', async () => {
  mockGranted = false;
  await start();
  fireEvent.press(screen.getByText('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
  await pick(MENU);
  expect(await screen.findAllByTestId('photo-overlay', {}, WAIT)).toHaveLength(2);
});

test('a photo picked while Android ended the activity is taken up again', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(picked(MENU));
  await start();
  await showPhoto();
  expect(await screen.findAllByTestId('photo-overlay', {}, WAIT)).toHaveLength(2);
  expect(backend.counted.size).toBe(1);
});
