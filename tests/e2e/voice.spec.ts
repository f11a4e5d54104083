import { installRecognizer, say } from './recognizer';
import { checkScreen, expect, openApp, storedRecords, test } from './support/app';

test.use({ permissions: ['microphone'] });

test('speech shows as it is heard, and stopping saves one history item', async ({ page }) => {
  await installRecognizer(page);
  await openApp(page, { route: '/voice' });
  await say(page, 'en', 'Where is', { isFinal: false });
  await expect(page.getByTestId('voice-transcript')).toHaveText('Where is');
  await say(page, 'en', 'Where is the station?');
  await expect(page.getByTestId('voice-output')).toHaveText(/estación/);
  await say(page, 'en', 'The door is open.');
  await expect(page.getByTestId('voice-output')).toHaveText(/estación.*puerta/);
  await checkScreen(page, 'voice');
  // The button pulses, so it never comes to rest.
  await page.getByTestId('voice-mic').click({ force: true });
  await expect
    .poll(() => storedRecords(page, 'history'))
    .toMatchObject([{ mode: 'voice', sourceText: 'Where is the station? The door is open.' }]);
});

test('a conversation changes direction with each turn', async ({ page }) => {
  await installRecognizer(page);
  await openApp(page, { route: '/voice' });
  await page.getByTestId('voice-conversation').click();
  await page.getByRole('button', { name: 'Start listening' }).click();
  await say(page, 'en', 'Where is the station?');
  await say(page, 'es', 'La puerta está abierta.');
  await expect(page.getByTestId('voice-turn')).toHaveText([/estación/, /door/]);
  await checkScreen(page, 'conversation');
});

test('a denied microphone is explained, and typing still works', async ({ page }) => {
  await installRecognizer(page, { denied: true });
  await openApp(page);
  await page.getByTestId('open-voice').click();
  await expect(page.getByTestId('microphone-denied')).toContainText('needs the microphone');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await checkScreen(page, 'microphone-denied');
  await page.getByTestId('back').click();
  await page.getByTestId('translate-input').fill('Where is the station?');
  await expect(page.getByTestId('translate-output')).toHaveText(/estación/);
});

test('a browser without a recogniser says so', async ({ page }) => {
  await page.addInitScript(() => {
    delete window.webkitSpeechRecognition;
    delete window.SpeechRecognition;
  });
  await openApp(page, { route: '/voice' });
  await expect(page.getByTestId('voice-failure')).toContainText('has no speech recognition');
});
