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

async function say(page, text) {
  await page.getByTestId('tutor-input').fill(text);
  await page.getByTestId('tutor-send').click();
}

test('corrects a beginner, and the chat can be resumed and deleted', async ({ page }) => {
  await startChat(page);
  await expect(page.getByTestId('tutor-corrects-only')).toBeVisible();
  await checkScreen(page, 'tutor-setup');
  await page.getByTestId('tutor-start').click();

  await say(page, 'Yo es estudiante');
  await expect(page.getByTestId('tutor-corrected')).toHaveText('Yo soy estudiante', FIRST_TURN);
  await expect(page.getByTestId('tutor-corrections')).toContainText('The verb needs another form');
  await expect(page.getByTestId('tutor-pending')).toHaveCount(0);
  await say(page, 'Tengo dos hermanos.');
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
  await say(page, 'Quiero visitar Sevilla.');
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
    if (day < 7) await say(page, 'No, voy más tarde.');
  }
  await checkScreen(page, 'tutor-chat');
});
