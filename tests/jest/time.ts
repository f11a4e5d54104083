import { setImmediate } from 'node:timers';

/** Fakes the app's timers and clock, and leaves alone what the stand-in backend runs on. */
export const fakeAppTimers = () =>
  jest.useFakeTimers({
    now: new Date(2027, 0, 6, 12),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  });

/** Lets calls to the stand-in backend finish, with no time passing. */
export async function settle() {
  for (let turn = 0; turn < 50; turn++) await new Promise(setImmediate);
}

export async function pass(ms) {
  await jest.advanceTimersByTimeAsync(ms);
  await settle();
}
