import { Hono } from 'hono';
import type { Services } from '@/backend/services';
import type { Features } from '@/schemas/features';
import { LANGUAGES } from '@/schemas/languages';
import { SPOKEN_LANGUAGES } from '@/schemas/spoken-languages';
import type { Language } from '@/schemas/translation';

export function catalogueRoutes({ translator, reader, tutor, packs, config }: Services) {
  async function listLanguages(): Promise<Language[]> {
    const [{ sources, targets }, readable, packed] = await Promise.all([
      translator.coverage(),
      reader.languages(),
      packs.languages(),
    ]);
    return LANGUAGES.filter(({ code }) => sources.has(code) || targets.has(code)).map(
      ({ code, name }) => ({
        code,
        name,
        supportsSpeech: SPOKEN_LANGUAGES.has(code),
        supportsOcr: readable.has(code),
        offlineAvailable: packed.has(code),
        asSource: sources.has(code),
        asTarget: targets.has(code),
      }),
    );
  }

  return new Hono()
    .get('/languages', async (c) => c.json(await listLanguages()))
    .get('/features', async (c) => {
      const [languages, abilities] = await Promise.all([listLanguages(), tutor.abilities()]);
      return c.json<Features>({
        languageCount: languages.length,
        tutorConverses: abilities.converses,
        tutorLanguages: abilities.languages,
        sandbox: config.sandbox,
      });
    });
}
