import type { TranslationModel } from '@/backend/engines/models/registry';
import { HY_MT, M2M100, OPUS_MT, T5_SMALL } from '@/backend/engines/models/registry';
import type { Pair } from './types';

const PIVOT = 'en';

/** Best first. */
const KINDS = ['opus-mt', 'hy-mt', 'm2m100', 't5', 'apertium'] as const;
type Kind = (typeof KINDS)[number];

/** Something that translates any of its sources into any of its targets. */
export interface Provider {
  kind: Kind;
  sources: string[];
  targets: string[];
  /** Apertium has none. */
  model?: TranslationModel;
}

export interface Step {
  provider: Provider;
  pair: Pair;
}
export type Route = Step[];

const providerOf = (kind: Kind, model: TranslationModel): Provider => ({
  kind,
  model,
  sources: model.sources,
  targets: model.targets,
});

export const MODEL_PROVIDERS: Provider[] = [
  ...OPUS_MT.map((model) => providerOf('opus-mt', model)),
  providerOf('hy-mt', HY_MT),
  providerOf('m2m100', M2M100),
  providerOf('t5', T5_SMALL),
];

export const apertiumProviders = (pairs: Pair[]): Provider[] =>
  pairs.map(({ source, target }) => ({ kind: 'apertium', sources: [source], targets: [target] }));

const stepsFor = (providers: Provider[], source: string, target: string): Step[] =>
  providers
    .filter(({ sources, targets }) => sources.includes(source) && targets.includes(target))
    .map((provider) => ({ provider, pair: { source, target } }));

const ranksOf = (route: Route) => route.map(({ provider }) => KINDS.indexOf(provider.kind));
const weakest = (route: Route) => Math.max(...ranksOf(route));
const total = (route: Route) => ranksOf(route).reduce((sum, rank) => sum + rank);

/** Every way to translate a pair, directly or through English. A route is as good as its weakest step. */
export function routesFor(providers: Provider[], { source, target }: Pair): Route[] {
  const direct = stepsFor(providers, source, target).map((step) => [step]);
  const pivoted = [source, target].includes(PIVOT)
    ? []
    : stepsFor(providers, source, PIVOT).flatMap((first) =>
        stepsFor(providers, PIVOT, target).map((second) => [first, second]),
      );
  return [...direct, ...pivoted].sort(
    (a, b) => weakest(a) - weakest(b) || a.length - b.length || total(a) - total(b),
  );
}

/** Only languages that meet English are listed, so that every listed pair has a route. */
export function coverageOf(providers: Provider[]) {
  const into = providers.filter(({ targets }) => targets.includes(PIVOT));
  const from = providers.filter(({ sources }) => sources.includes(PIVOT));
  const sources = new Set(into.flatMap((provider) => provider.sources));
  const targets = new Set(from.flatMap((provider) => provider.targets));
  if (from.length) sources.add(PIVOT);
  if (into.length) targets.add(PIVOT);
  return { sources, targets };
}

export function labelOf(routes: Route[]): { engine: 'online' | 'ai'; basic?: true } {
  const uses = (...kinds: Kind[]) =>
    routes.flat().some(({ provider }) => kinds.includes(provider.kind));
  return {
    engine: uses('hy-mt', 'm2m100') ? 'ai' : 'online',
    ...(uses('t5', 'apertium') && { basic: true }),
  };
}
