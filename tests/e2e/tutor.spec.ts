import { installRecognizer, say } from './recognizer';
import { becomePro, checkScreen, expect, openApp, test } from './support/app';

// The first turn starts LanguageTool and loads Spanish.
const FIRST_TURN = { timeout: 150_000 };
test.describe.configure({ timeout: 300_000 });

async function startChat(page) {
  await openApp(page);
  await becomePro(page);
  await page.waitForFunction(() => Object.values(localStorage).join().includes('"isPro":true'));
  await page.goto('/tutor');
  await expect(page.getByTestId('tutor-language')).toContainText('Spanish');
  await page.getByTestId('tutor-level-beginner').click();
}

async function write(page, text) {
  await page.getByTestId('tutor-input').fill(text);
  await page.getByTestId('tutor-send').click();
}

async function holdAndSay(page, text, confidence) {
  await page.getByTestId('tutor-talk').hover();
  await page.mouse.down();
  await say(page, 'es', text, { confidence });
  await expect(page.getByText(text)).toBeVisible();
  // Long enough to be a hold, whose release sends the turn.
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 1_000);
  await page.mouse.up();
}

test('corrects a beginner, and the chat can be resumed and deleted', async ({ page }) => {
  await startChat(page);
  await expect(page.getByTestId('tutor-corrects-only')).toBeVisible();
  await checkScreen(page, 'tutor-setup');
  await page.getByTestId('tutor-start').click();

  await write(page, 'Yo es estudiante');
  await expect(page.getByTestId('tutor-corrected')).toHaveText('Yo soy estudiante', FIRST_TURN);
  await expect(page.getByTestId('tutor-corrections')).toContainText('The verb needs another form');
  await expect(page.getByTestId('tutor-pending')).toHaveCount(0);
  await write(page, 'Tengo dos hermanos.');
  await expect(page.getByText('No mistakes found')).toBeVisible(FIRST_TURN);
  await expect(page.getByTestId('tutor-corrections')).toHaveCount(1);
  await checkScreen(page, 'tutor-corrections');

  await page.goto('/tutor');
  await page.getByTestId('tutor-past-chat').click();
  await expect(page.getByTestId('tutor-corrected')).toHaveText('Yo soy estudiante');
  await page.getByTestId('tutor-delete').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('tutor-setup')).toBeVisible();
  await expect(page.getByTestId('tutor-past-chat')).toHaveCount(0);
});

test('keeps the draft of a failed turn, then shows replies and follows the newest', async ({
  page,
}) => {
  const features = {
    languageCount: 110,
    tutorConverses: true,
    tutorLanguages: ['es'],
    sandbox: true,
  };
  await page.route('**/features', (route) => route.fulfill({ json: features }));
  await startChat(page);
  await page.getByRole('button', { name: 'Travel' }).click();
  await checkScreen(page, 'tutor-setup-topic');
  await page.getByTestId('tutor-start').click();

  await page.route('**/tutor', (route) => route.abort());
  await write(page, 'Quiero visitar Sevilla.');
  await expect(page.getByTestId('tutor-failure')).toBeVisible();
  await expect(page.getByTestId('tutor-input')).toHaveValue('Quiero visitar Sevilla.');
  await checkScreen(page, 'tutor-failure');

  let turn = 0;
  await page.route('**/tutor', (route) => {
    const reply = `¡Qué bien! Sevilla es una ciudad preciosa en primavera. ¿Vas el día ${++turn}?`;
    return route.fulfill({ json: { reply, corrections: [] } });
  });
  await page.getByTestId('retry').click();
  for (let day = 1; day <= 7; day++) {
    await expect(page.getByTestId('tutor-reply').getByText(`día ${day}?`)).toBeInViewport();
    await expect(page.getByTestId('tutor-input')).toHaveValue('');
    if (day < 7) await write(page, 'No, voy más tarde.');
  }
  await checkScreen(page, 'tutor-chat');
});

test("a spoken turn is scored by the recogniser's confidence, and not without one", async ({
  page,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  await installRecognizer(page);
  await startChat(page);
  await page.getByTestId('tutor-start').click();

  await holdAndSay(page, 'yo es estudiante', 0.64);
  await expect(page.getByTestId('tutor-corrected')).toHaveText('yo soy estudiante', FIRST_TURN);
  await expect(page.getByTestId('tutor-pronunciation')).toContainText('64');
  await expect(page.getByTestId('tutor-pending')).toHaveCount(0);
  await checkScreen(page, 'tutor-spoken');

  await holdAndSay(page, 'tengo dos hermanos', 0);
  await expect(page.getByText('No mistakes found')).toBeVisible(FIRST_TURN);
  await expect(page.getByTestId('tutor-pronunciation')).toHaveCount(1);
});
