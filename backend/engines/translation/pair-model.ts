import { backgroundJob } from '@/backend/engines/job';
import type { ModelStore } from '@/backend/engines/models/types';
import { runnableFiles } from '@/backend/engines/neural';
import type { CheckedModels } from './checked-models';
import { isSentenceFailure, withRequestTools } from './request-tools';
import type { Router } from './router';
import { labelOf, MODEL_PROVIDERS, routesFor } from './routes';
import type { Pair, PairModel } from './types';

export async function findPairModel(
  { models, checked, router }: { models: ModelStore; checked: CheckedModels; router: Router },
  pair: Pair,
): Promise<PairModel | undefined> {
  for (const route of routesFor(MODEL_PROVIDERS, pair)) {
    const model = route.length === 1 ? route[0]?.provider.model : undefined;
    const architecture = model?.architecture;
    if (!model || (architecture !== 't5' && architecture !== 'marian')) continue;
    if (!(await models.inReach(model))) continue;

    const engines = { open: () => router.load(route), detect: () => Promise.resolve([]) };
    const leftOut = (error: unknown) =>
      isSentenceFailure(error) ? undefined : Promise.reject(error);
    return {
      basic: !!labelOf([route]).basic,
      onDisk: !!models.onDisk(model),
      files: async () => runnableFiles({ dir: await checked.open(model), architecture }),
      translate: (texts) =>
        withRequestTools(engines, backgroundJob(), (tools) =>
          Promise.all(texts.map((text) => tools.translate(text, pair).catch(leftOut))),
        ),
    };
  }
  return undefined;
}
