import path from 'node:path';
import PQueue from 'p-queue';
import * as z from 'zod';
import type { EngineContext } from '@/backend/engines/models';
import { fingerprintOf, readNote, writeNote } from '@/backend/engines/models/files';
import { OPUS_MT, T5_SMALL } from '@/backend/engines/models/registry';
import { preparing } from '@/backend/engines/models/store';
import { within } from '@/backend/engines/models/within';
import type { PairModel, Translator } from '@/backend/engines/translation/types';
import { Failure } from '@/backend/failure';
import { MODEL_FILES, MODEL_FORMAT } from '@/core/decoder/model';
import { languageName } from '@/schemas/languages';
import {
  PACK_DIRECTIONS,
  PACK_PIVOT,
  packFileName,
  packListingSchema,
  PHRASES_FILE,
  type PackDirection,
  type PackListing,
} from '@/schemas/packs';
import phrases from './everyday-phrases.json';
import { assemblePack, packSchema, type Pack } from './pack-file';

/** Inside the app's 8 s timeout. */
const BUILD_WAIT_MS = 4_000;
/** Stands for a model's size until it has been built. */
const USUAL_BYTES = { basic: 86e6, default: 100e6 };

const LANGUAGES_WITH_MODELS = [
  ...new Set([...OPUS_MT, T5_SMALL].flatMap(({ sources, targets }) => [...sources, ...targets])),
].filter((lang) => lang !== PACK_PIVOT);

interface Recipe extends Pick<PackListing, 'lang' | 'directions' | 'basic'> {
  models: Partial<Record<PackDirection, PairModel | undefined>>;
}

const noteSchema = z.object({ version: z.literal(1), stamp: z.string(), pack: packSchema });

export function createPacks({ config, translator }: EngineContext & { translator: Translator }) {
  const builds = new Map<string, Promise<Pack>>();
  // One at a time, since each loads a model that the memory budget must find room for.
  const assembling = new PQueue({ concurrency: 1 });

  async function recipeFor(lang: string): Promise<Recipe> {
    const models =
      lang === PACK_PIVOT
        ? {}
        : {
            fromEnglish: await translator.pairModel({ source: PACK_PIVOT, target: lang }),
            toEnglish: await translator.pairModel({ source: lang, target: PACK_PIVOT }),
          };
    const directions = PACK_DIRECTIONS.filter((direction) => models[direction]);
    return { lang, models, directions, basic: directions.some((way) => models[way]?.basic) };
  }

  async function recipes(): Promise<Recipe[]> {
    const all = await Promise.all(LANGUAGES_WITH_MODELS.map(recipeFor));
    const offered = all.filter(({ directions }) => directions.length);
    return offered.length ? [await recipeFor(PACK_PIVOT), ...offered] : [];
  }

  async function phraseTable({ lang, models }: Recipe): Promise<Record<string, string>> {
    const translations =
      lang === PACK_PIVOT ? phrases : await models.fromEnglish?.translate(phrases);
    return Object.fromEntries(
      phrases.flatMap((phrase, at) => (translations?.[at] ? [[phrase, translations[at]]] : [])),
    );
  }

  async function recallOrAssemble(recipe: Recipe): Promise<Pack> {
    const { models, ...about } = recipe;
    const contents = await Promise.all(
      about.directions.map(async (direction) => {
        const paths = await models[direction]!.files();
        return MODEL_FILES.map((file) => ({
          name: packFileName(direction, file),
          part: { path: paths[file] },
        }));
      }),
    ).then((lists) => lists.flat());

    const paths = contents.map(({ part }) => part.path);
    const stamp = [MODEL_FORMAT, phrases.length, ...paths, await fingerprintOf(paths)].join();
    const noteFile = path.join(config.MODEL_DIR, '.packs', `${about.lang}.json`);
    const note = await readNote(noteFile, noteSchema);
    if (note?.stamp === stamp) return note.pack;

    const assemble = async () => {
      const text = JSON.stringify(await phraseTable(recipe));
      return assemblePack(about, [...contents, { name: PHRASES_FILE, part: { text } }]);
    };
    const pack = await assembling.add(assemble, { throwOnTimeout: true });
    await writeNote(noteFile, { version: 1, stamp, pack });
    return pack;
  }

  function build(recipe: Recipe): Promise<Pack | undefined> {
    const { lang } = recipe;
    const running = builds.get(lang) ?? recallOrAssemble(recipe).finally(() => builds.delete(lang));
    builds.set(lang, running);
    return within(BUILD_WAIT_MS, running);
  }

  /** Listing downloads no model: a pack whose models are not here yet gets an estimate. */
  async function listingOf(recipe: Recipe): Promise<PackListing> {
    const { models, ...about } = recipe;
    const isHere = about.directions.every((direction) => models[direction]?.onDisk);
    const pack = isHere ? await build(recipe).catch(() => undefined) : undefined;
    const size = about.directions.length * USUAL_BYTES[about.basic ? 'basic' : 'default'];
    return packListingSchema.parse(
      pack?.manifest ?? { ...about, size, version: null, sha256: null },
    );
  }

  return {
    languages: async () => new Set((await recipes()).map(({ lang }) => lang)),
    list: async () => Promise.all((await recipes()).map(listingOf)),
    /** Throws `preparing` while its models are downloaded and the pack is built. */
    async open(lang: string): Promise<Pack> {
      const recipe = await recipeFor(lang);
      if (lang !== PACK_PIVOT && !recipe.directions.length) {
        throw new Failure('not_found', `There is no offline pack for ${languageName(lang)}.`);
      }
      const pack = await build(recipe);
      if (!pack) throw preparing(1);
      return pack;
    },
  };
}
