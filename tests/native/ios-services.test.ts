import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { startTestBackend } from '@/backend/tests/support/test-backend';
import {
  entitlementFile,
  keyboardResultSchema,
  phrasesFile,
  settingsFile,
} from '@/modules/keyboard/logic/shared-files';
import { compileSwiftKeyboard, noSwift } from './support/compiled';

const DAY_MS = 86_400_000;
const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();
const PRO = { isPro: true, checkedAt: inDays(0), expiresAt: inDays(30) };
const LAPSED = { isPro: true, checkedAt: inDays(-9), expiresAt: inDays(-2) };

const SAVED = [
  {
    sourceLang: 'en',
    targetLang: 'fr',
    sourceText: "I'm allergic to nuts",
    translatedText: 'Je suis allergique aux noix',
  },
  {
    sourceLang: 'en',
    targetLang: 'fr',
    sourceText: 'It is open.',
    translatedText: "C'est ouvert.",
  },
  {
    sourceLang: 'en',
    targetLang: 'fr',
    sourceText: 'It is open?',
    translatedText: "C'est ouvert ?",
  },
];
const TABLES = [
  { lang: 'fr', basic: false, phrases: { 'Thank you.': 'Merci.', 'Good morning.': 'Bonjour.' } },
  { lang: 'de', basic: true, phrases: { 'Thank you.': 'Danke schön.' } },
];

describe(
  "the iOS keyboard's services, on the app's files and a real backend",
  { skip: noSwift },
  () => {
    let keyboard, backend, subscriber;
    before(async () => {
      [keyboard, backend] = await Promise.all([compileSwiftKeyboard(), startTestBackend()]);
      subscriber = await backend.newUser({ pro: true });
    });
    after(() => backend?.close());

    async function tapTranslate(text, given = {}) {
      const { source = 'auto', target = 'fr', entitlement = PRO, fullAccess = true } = given;
      const { token = subscriber.sessionToken, url = backend.url } = given;
      const root = mkdtempSync(path.join(keyboard.folder, 'phone-'));
      const at = (...names) => path.join(root, 'shared', ...names);
      mkdirSync(at());
      const files = {
        settings: settingsFile({ sourceLang: source, targetLang: target }, ['en'], url),
        entitlement: entitlementFile(entitlement),
        phrases: phrasesFile(SAVED, TABLES),
      };
      for (const [name, value] of Object.entries(files))
        writeFileSync(at(`${name}.json`), JSON.stringify(value));

      const [shared, waiting] = ['shared', 'waiting'].map(
        (name) => `${path.basename(root)}/${name}`,
      );
      const [states] = await keyboard.play([
        [
          { do: 'usePhone', shared, waiting, fullAccess, token },
          { do: 'focus', before: text },
          { do: 'translate' },
          { do: 'settle' },
        ],
      ]);
      const read = (...names) => JSON.parse(readFileSync(at(...names), 'utf8'));
      return {
        ...states.at(-1),
        entitlement: read('entitlement.json'),
        history: readdirSync(at('results')).map((name) =>
          keyboardResultSchema.parse(read('results', name)),
        ),
      };
    }

    test('translates online and leaves the result for the history', async () => {
      const { text, history } = await tapTranslate('Where is the train station? I am late.');
      assert.match(text, /gare/i);
      assert.equal(history.length, 1);
      const { mode, sourceLang, targetLang, engine, translatedText } = history[0];
      assert.deepEqual([mode, sourceLang, targetLang, engine], ['keyboard', 'en', 'fr', 'online']);
      assert.equal(`${translatedText}|`, text);
    });

    test('learns of a renewal from the backend, and keeps it', async () => {
      const { text, locked, entitlement } = await tapTranslate('The house is small.', {
        entitlement: LAPSED,
      });
      assert.match(text, /maison/i);
      assert.equal(locked, 'false');
      assert.ok(entitlement.expiresAt > inDays(1));
    });

    test('locks for a free user, and counts nothing', async () => {
      const free = await backend.newUser();
      const { text, notice } = await tapTranslate('Hello there', {
        entitlement: LAPSED,
        token: free.sessionToken,
      });
      assert.deepEqual([text, notice], ['Hello there|', 'locked']);
      assert.equal((await free.get('/entitlement')).body.usage.count, 0);
    });

    test('names the reason when the backend will not translate', async () => {
      for (const [text, given, expected] of [
        ['Good evening', { token: 'forgotten' }, 'needsApp'],
        ['Good evening', { source: 'en', target: 'am' }, 'unsupported'],
        ['Je voudrais une table pour deux personnes.', {}, 'unchanged'],
      ]) {
        const result = await tapTranslate(text, given);
        assert.deepEqual([result.text, result.notice, result.history], [`${text}|`, expected, []]);
      }
    });

    test('without Full Access, translates saved and everyday phrases however they are typed', async () => {
      for (const [typed, given, expected, notice] of [
        ['i’m  allergic to nuts!', {}, 'Je suis allergique aux noix', ''],
        ['je suis allergique aux noix', { target: 'en' }, "I'm allergic to nuts", ''],
        ['it is open?', {}, "C'est ouvert ?", ''],
        ['good morning', { source: 'en' }, 'Bonjour.', ''],
        ['danke scho\u0308n', {}, 'Merci.', 'translatedBasic'],
        ['good morning', { target: 'de' }, 'good morning', 'needsFullAccess'],
        ['The house is small.', {}, 'The house is small.', 'needsFullAccess'],
      ]) {
        const result = await tapTranslate(typed, { ...given, fullAccess: false });
        assert.deepEqual([result.text, result.notice], [`${expected}|`, notice]);
      }
    });

    test("takes a Wi-Fi network's sign-in page for no connection", async (t) => {
      const portal = createServer((_, response) => response.end('<html>Sign in</html>'));
      await once(portal.listen(0, '127.0.0.1'), 'listening');
      t.after(() => portal.close());
      const url = `http://127.0.0.1:${portal.address().port}`;

      const known = await tapTranslate('Good morning', { url });
      assert.deepEqual([known.text, known.history[0].engine], ['Bonjour.|', 'offline']);
      assert.equal((await tapTranslate('The house is small.', { url })).notice, 'noAnswer');
      assert.equal(
        (await tapTranslate('Hello', { url, entitlement: LAPSED })).notice,
        'unconfirmed',
      );
    });
  },
);
