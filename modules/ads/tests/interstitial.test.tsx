import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ads, InterstitialHost } from '..';
import { dropInterstitial, showInterstitial } from '../logic/pacing';

const mockApp = {};
jest.mock('expo-router', () => ({ usePathname: () => mockApp.path }));
jest.mock('@/modules/entitlement', () => ({
  currentStanding: () => mockApp.standing,
  useStanding: () => mockApp.standing,
  useMayTranslate: () => mockApp.mayTranslate,
}));

function change(fields) {
  Object.assign(mockApp, fields);
  screen.rerender(<InterstitialHost />);
}

const translate = (times) => Array.from({ length: times }, ads.noteTranslation);

/** Leaves a result, and says whether an ad came. */
function adOnLeaving(meanwhile = {}) {
  act(ads.leaveResult);
  change(meanwhile);
  act(() => jest.advanceTimersByTime(1_000));
  const close = screen.queryByTestId('ad-close');
  if (close) fireEvent.press(close);
  return close !== null;
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(mockApp, { path: '/', standing: 'free', mayTranslate: true });
  showInterstitial();
  dropInterstitial();
  render(<InterstitialHost />);
});

test('there is one for each ten translations, and missed ones do not pile up', () => {
  translate(9);
  expect(adOnLeaving()).toBe(false);
  translate(16);
  expect([adOnLeaving(), adOnLeaving()]).toEqual([true, false]);
  translate(9);
  expect(adOnLeaving()).toBe(false);
});

test.each([
  ['for Pro', { standing: 'pro' }],
  ['while the entitlement is unknown', { standing: 'unknown' }],
  ['on the way to the paywall', { path: '/paywall' }],
  ["on the way to the tutor's paywall", { path: '/tutor' }],
  ['at the limit', { mayTranslate: false }],
])('there is none %s', (_, state) => {
  translate(10);
  expect(adOnLeaving(state)).toBe(false);
});

test('there is none just after a paywall, and it waits for a later result', () => {
  translate(10);
  change({ path: '/paywall' });
  change({ path: '/' });
  expect(adOnLeaving()).toBe(false);
  act(() => jest.advanceTimersByTime(60_000));
  expect(adOnLeaving()).toBe(true);
});
