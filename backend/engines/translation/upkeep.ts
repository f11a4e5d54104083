import type { Apertium } from '@/backend/engines/apertium';
import type { EngineContext } from '@/backend/engines/models';
import type { EngineCheck } from '@/backend/engines/models/types';
import { CHECK_SENTENCES } from '@/backend/engines/models/registry';
import { isUnavailable, type CheckedModels } from './checked-models';
import { modelsOf, noRoute, type Router } from './router';
import { MODEL_PROVIDERS } from './routes';
import { findFault } from './self-check';
import type { Pair } from './types';

interface UpkeepParts extends EngineContext {
  router: Router;
  checked: CheckedModels;
  apertium: Apertium;
}

/** The translator's half of `models fetch` and `models check`. */
export function createUpkeep({ log, models, router, checked, apertium }: UpkeepParts) {
  async function fetchFor(pair: Pair) {
    for await (const route of router.routesInReach(pair)) {
      try {
        for (const model of modelsOf(route)) await checked.fetch(model);
        const names = route.map(({ provider }) => provider.model?.repo ?? 'Apertium');
        return log.info(`${pair.source} to ${pair.target}: ${names.join(', then ')}`);
      } catch (error) {
        if (!isUnavailable(error)) throw error;
      }
    }
    log.info(noRoute(pair).message);
  }

  async function checkApertium(): Promise<EngineCheck> {
    const engine = 'Apertium';
    const pairs = await apertium.pairs();
    if (!pairs.length) return { engine, state: 'unavailable', detail: 'not installed' };
    const known = pairs.filter(
      ({ source, target }) => source in CHECK_SENTENCES && target in CHECK_SENTENCES,
    );
    const fault = await findFault(
      apertium,
      known.filter(({ source, target }) => source === 'es' || target === 'es'),
    );
    return { engine, state: fault ? 'failed' : 'passed', detail: fault ?? `${pairs.length} pairs` };
  }

  return {
    async fetchModels(languages: string[]) {
      const all = [...new Set(['en', ...languages])];
      for (const source of all) {
        for (const target of all) if (source !== target) await fetchFor({ source, target });
      }
    },
    /** A line for each model on disk, and one for each family that has none there. */
    async check(): Promise<EngineCheck[]> {
      const all = MODEL_PROVIDERS.flatMap(({ model }) => model ?? []);
      const lines: EngineCheck[] = [];
      for (const model of all) {
        const dir = models.onDisk(model);
        const family = all.filter((other) => other.family === model.family);
        if (dir) lines.push(await checked.check(model, dir));
        else if (model === family[0] && !family.some(models.onDisk)) {
          const state = (await models.inReach(model)) ? 'not downloaded' : 'unavailable';
          lines.push({ engine: model.family, state });
        }
      }
      return [...lines, await checkApertium()];
    },
  };
}
