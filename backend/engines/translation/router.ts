import type { Apertium } from '@/backend/engines/apertium';
import type { Job } from '@/backend/engines/job';
import type { ModelStore } from '@/backend/engines/models/types';
import { preparing } from '@/backend/engines/models/store';
import { Failure } from '@/backend/failure';
import { languageName } from '@/schemas/languages';
import { isUnavailable, type CheckedModels } from './checked-models';
import { apertiumProviders, MODEL_PROVIDERS, routesFor, type Provider, type Route } from './routes';
import type { Pair } from './types';

/** A route whose models are loaded, and stay so until it is released. */
export interface OpenRoute {
  route: Route;
  translate(sentence: string, job: Job): Promise<string>;
  release(): void;
}

interface RouterParts {
  models: ModelStore;
  checked: CheckedModels;
  apertium: Apertium;
}

export const modelsOf = (route: Route) => route.flatMap(({ provider }) => provider.model ?? []);

export const noRoute = ({ source, target }: Pair) =>
  new Failure(
    'unsupported_language',
    `This server cannot translate ${languageName(source)} into ${languageName(target)}.`,
  );

export function createRouter({ models, checked, apertium }: RouterParts) {
  const providers = async () => [...MODEL_PROVIDERS, ...apertiumProviders(await apertium.pairs())];
  const inReach = async ({ model }: Provider) => !model || models.inReach(model);

  /** Best first, and lazily, so the hub hears of a family only when it is needed. */
  async function* routesInReach(pair: Pair) {
    for (const route of routesFor(await providers(), pair)) {
      const reached = await Promise.all(route.map(({ provider }) => inReach(provider)));
      if (reached.every(Boolean)) yield route;
    }
  }

  async function foldersFor(route: Route) {
    const opened = await Promise.allSettled(
      modelsOf(route).map(async (model) => ({ model, dir: await checked.open(model) })),
    );
    const ready = opened.flatMap((step) => (step.status === 'fulfilled' ? step.value : []));
    const errors = opened.flatMap((step) => (step.status === 'rejected' ? [step.reason] : []));
    if (!errors.length) return ready;
    const other: unknown = errors.find((error) => !isPreparing(error));
    if (other) throw other;
    const arrived = errors.filter(isPreparing).map(({ details }) => details.progress ?? 0);
    throw preparing(arrived.reduce((sum, share) => sum + share, ready.length) / opened.length);
  }

  async function load(route: Route): Promise<OpenRoute> {
    const folders = await foldersFor(route);
    const leases = checked.pool.lease(folders);
    const release = () => leases.forEach((lease) => lease.release());

    const guarded = <Result>(at: number, work: Promise<Result>) =>
      work.catch(async (error: unknown) => {
        const model = folders[at]?.model;
        if (model && isUnavailable(error)) await checked.reportDamage(model);
        throw error;
      });

    async function translate(sentence: string, job: Job) {
      let text = sentence;
      for (const { provider, pair } of route) {
        const at = folders.findIndex(({ model }) => model === provider.model);
        text = await guarded(at, (leases[at]?.engine ?? apertium).translate(text, pair, job));
      }
      return text;
    }

    try {
      await Promise.all(leases.map((lease, at) => guarded(at, lease.loaded())));
    } catch (error) {
      release();
      throw error;
    }
    return { route, translate, release };
  }

  return {
    routesInReach,
    load,
    async providersInReach(): Promise<Provider[]> {
      const all = await providers();
      const reached = await Promise.all(all.map(inReach));
      return all.filter((_, at) => reached[at]);
    },
    /** The best route that works. One that is still downloading is waited for, not passed over. */
    async open(pair: Pair): Promise<OpenRoute> {
      let broken: unknown;
      for await (const route of routesInReach(pair)) {
        try {
          return await load(route);
        } catch (error) {
          if (!isUnavailable(error)) throw error;
          // Damaged files were deleted, and their download starts here.
          const gone = modelsOf(route).filter((model) => !models.onDisk(model));
          for (const model of gone) if (await models.inReach(model)) await checked.open(model);
          broken = new Failure('model_unavailable', 'The translation model does not work.');
        }
      }
      throw broken ?? noRoute(pair);
    },
  };
}
export type Router = ReturnType<typeof createRouter>;

const isPreparing = (error: unknown): error is Failure =>
  error instanceof Failure && error.code === 'preparing';
