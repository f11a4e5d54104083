import path from 'node:path';
import type { Config } from '@/backend/config';
import { Failure } from '@/backend/failure';
import type { Log } from '@/backend/log';
import { DamagedDownload, downloadModel, hasFiles, removeDamagedFiles } from './download';
import { Hub, HubRefusal } from './hub';
import { DAY_MS, describe, Reach, RETRY_MS } from './reach';
import type { ModelSpec, ModelStore } from './types';

const SILENT_WAITS = 10;
const PROGRESS_STEPS = 10;

export const preparing = (progress: number) =>
  new Failure('preparing', 'The server is downloading a model. This happens once.', {
    progress: Math.min(1, progress),
    retryAfterSeconds: 2,
  });

const unavailable = ({ repo }: ModelSpec) =>
  new Failure('model_unavailable', `The server cannot get the model ${repo}.`);

export function createModelStore({ config, log }: { config: Config; log: Log }): ModelStore {
  const closing = new AbortController();
  const hub = new Hub(config.HF_ENDPOINT, config.HUB_WAIT_MS * SILENT_WAITS, closing.signal);
  const reach = new Reach(hub, config.MODEL_DIR, config.HUB_WAIT_MS);
  const downloads = new Map<string, { progress: number; finished: Promise<void> }>();
  const inspections = new Map<string, Promise<void>>();
  const setAsideUntil = new Map<string, number>();
  const announced = new Set<string>();

  const dirOf = ({ repo }: ModelSpec) => path.resolve(config.MODEL_DIR, repo);
  const onDisk = (model: ModelSpec) => (hasFiles(model, dirOf(model)) ? dirOf(model) : undefined);

  function announceOnce(name: string, obstacle: string, cure: string) {
    if (announced.has(name) || closing.signal.aborted) return;
    announced.add(name);
    log.info(`${name} is out of reach: ${obstacle}. Other engines serve where they can. ${cure}`);
  }

  const placeByHand = (folder: string) => `Check HF_ENDPOINT, or put the files in ${folder}.`;

  function setAside(model: ModelSpec, ms: number, obstacle: string, cure: string) {
    setAsideUntil.set(model.repo, Date.now() + ms);
    announceOnce(model.repo, obstacle, cure);
  }

  async function inReach(model: ModelSpec, options?: { patient: boolean }): Promise<boolean> {
    if ((setAsideUntil.get(model.repo) ?? 0) > Date.now()) return false;
    if (onDisk(model) || downloads.has(model.repo)) return true;
    const obstacle = await reach.obstacle(model, options);
    if (obstacle) announceOnce(model.family, obstacle, placeByHand('MODEL_DIR/<owner>/<model>'));
    return !obstacle;
  }

  function download(model: ModelSpec) {
    const running = downloads.get(model.repo);
    if (running) return running;
    let printedStep = -1;
    function onProgress(arrived: number, total: number) {
      started.progress = arrived / total;
      const step = Math.floor(started.progress * PROGRESS_STEPS);
      if (step <= printedStep) return;
      printedStep = step;
      const percent = Math.floor(started.progress * 100);
      log.info(`Downloading ${model.repo}: ${percent}% of ${Math.ceil(total / 1e6)} MB`);
    }
    const dir = dirOf(model);
    const finished = downloadModel({ hub, model, dir, signal: closing.signal, onProgress })
      .then(() => void announced.delete(model.repo))
      .catch((error: unknown) => {
        const lasting = error instanceof HubRefusal || error instanceof DamagedDownload;
        setAside(model, lasting ? DAY_MS : RETRY_MS, describe(error), placeByHand(dir));
      })
      .finally(() => downloads.delete(model.repo));
    const started = { progress: 0, finished };
    downloads.set(model.repo, started);
    return started;
  }

  const replaceFiles = (model: ModelSpec) => `Delete ${dirOf(model)} and restart to fetch it anew.`;

  async function inspect(model: ModelSpec, symptom: string) {
    const damaged = await removeDamagedFiles(dirOf(model)).catch(() => []);
    if (damaged.length)
      log.info(`${model.repo} will be fetched again: ${damaged.join(', ')} changed.`);
    else setAside(model, RETRY_MS, symptom, replaceFiles(model));
  }

  return {
    onDisk,
    inReach: (model) => inReach(model),
    async open(model) {
      if (!(await inReach(model))) throw unavailable(model);
      const dir = onDisk(model);
      if (!dir) throw preparing(download(model).progress);
      return dir;
    },
    async fetch(model) {
      if (!(await inReach(model, { patient: true }))) throw unavailable(model);
      if (!onDisk(model)) await download(model).finished;
      const dir = onDisk(model);
      if (!dir) throw unavailable(model);
      return dir;
    },
    reportDamage(model, symptom = 'its files do not load') {
      const inspection =
        inspections.get(model.repo) ??
        inspect(model, symptom).finally(() => inspections.delete(model.repo));
      inspections.set(model.repo, inspection);
      return inspection;
    },
    reject: (model, reason) => setAside(model, DAY_MS, reason, replaceFiles(model)),
    close: () => closing.abort(),
  };
}
