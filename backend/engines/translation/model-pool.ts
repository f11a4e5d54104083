import { busy } from '@/backend/engines/failures';
import type { TranslationModel } from '@/backend/engines/models/registry';
import type { SentenceEngine } from './types';

export interface ModelEngine extends SentenceEngine {
  load(): Promise<void>;
  /** What the model was found to take, where the engine can tell. */
  memoryBytes?(): number;
}

export interface Lease {
  engine: ModelEngine;
  loaded(): Promise<void>;
  release(): void;
}

interface Resident {
  model: TranslationModel;
  engine: ModelEngine;
  users: number;
  loading?: Promise<void> | undefined;
}

const megabytesOf = ({ model, engine }: Resident) =>
  (engine.memoryBytes?.() ?? 0) / 1e6 || model.memoryMb;
const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

/** Keeps loaded models within a budget, by unloading the idle ones that were used longest ago. */
export class ModelPool {
  /** Least recently used first. */
  private readonly residents = new Map<TranslationModel, Resident>();

  constructor(
    private readonly budgetMb: number,
    private readonly createEngine: (model: TranslationModel, dir: string) => ModelEngine,
  ) {}

  /** Takes a route's models together. One route always runs, even if it alone is over budget. */
  lease(wanted: { model: TranslationModel; dir: string }[]): Lease[] {
    this.makeRoomFor(wanted.map(({ model }) => model));
    return wanted.map(({ model, dir }) => {
      const resident: Resident = this.residents.get(model) ?? {
        model,
        engine: this.createEngine(model, dir),
        users: 0,
      };
      this.residents.delete(model);
      this.residents.set(model, resident);
      resident.users++;
      const loaded = () =>
        (resident.loading ??= resident.engine.load().catch((error: unknown) => {
          resident.loading = undefined;
          throw error;
        }));
      return { engine: resident.engine, loaded, release: () => void resident.users-- };
    });
  }

  unload(model: TranslationModel): void {
    this.residents.get(model)?.engine.stop();
    this.residents.delete(model);
  }

  close(): void {
    for (const model of this.residents.keys()) this.unload(model);
  }

  private makeRoomFor(models: TranslationModel[]): void {
    const arriving = [...new Set(models)].filter((model) => !this.residents.has(model));
    if (!arriving.length) return;
    const residents = [...this.residents.values()];
    const others = residents.filter(({ model }) => !models.includes(model));
    const idle = others.filter(({ users }) => users === 0);
    let excess =
      sum(arriving.map(({ memoryMb }) => memoryMb)) +
      sum(residents.map(megabytesOf)) -
      this.budgetMb;
    if (excess > sum(idle.map(megabytesOf)) && idle.length < others.length) throw busy();
    for (const resident of idle) {
      if (excess <= 0) return;
      excess -= megabytesOf(resident);
      this.unload(resident.model);
    }
  }
}
