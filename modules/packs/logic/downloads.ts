import { MODEL_FORMAT } from '@/core/decoder/model';
import { ApiError, request } from '@/lib/api';
import { pause } from '@/lib/clock';
import { reportError } from '@/lib/crash-reports';
import { PACK_FORMAT, PACK_PIVOT, packManifestSchema, type PackManifest } from '@/schemas/packs';
import { useActivity, usePacks, type Activity, type PackProblem } from '../data/pack-store';
import { fetchPiece, isStored, piecesOf } from '../data/pieces';
import { storage } from '../data/storage';

const PREPARING_RETRY_MS = 2_000;

class DownloadError extends Error {
  constructor(readonly problem: PackProblem) {
    super(problem);
  }
}

const running = new Map<string, AbortController>();
/** One at a time, since two packs can share a file. */
let lastInLine: Promise<unknown> = Promise.resolve();

const without = <Value>(record: Record<string, Value>, lang: string) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => key !== lang));

const isRunnable = ({ format, modelFormat }: PackManifest) =>
  format === PACK_FORMAT && modelFormat === MODEL_FORMAT;

const failingAs = (problem: PackProblem) => (): never => {
  throw new DownloadError(problem);
};

const failingAsCall = (error: unknown): never =>
  failingAs(
    error instanceof ApiError && error.code === 'rate_limited' ? 'crowded' : 'connection',
  )();

async function removeUnusedFiles(): Promise<void> {
  await usePacks.saved();
  const { ready, unfinished } = usePacks.getState();
  const files = [...Object.values(ready), ...Object.values(unfinished)].flatMap(
    (pack) => pack?.files ?? [],
  );
  await storage.removeAllBut(new Set(files.map(({ sha256 }) => sha256))).catch(reportError);
}

async function fetchManifest(
  lang: string,
  signal: AbortSignal,
  show: (activity: Activity) => void,
) {
  for (;;) {
    try {
      const manifest = await request(`/packs/${lang}/manifest`, {
        reply: packManifestSchema,
        signal,
      });
      if (!isRunnable(manifest)) throw new DownloadError('appTooOld');
      return manifest;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code !== 'preparing')
        throw new DownloadError(error.unanswered ? 'connection' : 'server');
      show({ phase: 'preparing', progress: error.details.progress ?? 0 });
      await pause(PREPARING_RETRY_MS, signal);
    }
  }
}

/** Pieces that are already here and sound are kept, which both resumes and repairs. */
async function fetchFiles(
  pack: PackManifest,
  signal: AbortSignal,
  show: (activity: Activity) => void,
) {
  let arrived = 0;
  for (const piece of piecesOf(pack.files)) {
    show({ phase: 'downloading', progress: arrived / pack.size });
    if (!(await isStored(piece))) {
      const attempt = () => fetchPiece(pack.lang, piece, signal);
      const bytes = await attempt().catch(attempt).catch(failingAsCall);
      await storage.writePiece(piece.file, piece.index, bytes).catch(failingAs('storage'));
    }
    arrived += piece.size;
  }
}

const markUnfinished = (lang: string, pack: PackManifest | null) =>
  usePacks.setState(({ unfinished }) => ({ unfinished: { ...unfinished, [lang]: pack } }));

async function install(lang: string, signal: AbortSignal): Promise<void> {
  const show = (activity?: Activity) =>
    signal.aborted || useActivity.setState({ [lang]: activity });
  try {
    const pack = await fetchManifest(lang, signal, show);
    if (signal.aborted) return;
    markUnfinished(lang, pack);
    await fetchFiles(pack, signal, show);
    if (pack.directions.length) await prepareRuntime().catch(failingAs('connection'));
    if (signal.aborted) return;
    usePacks.setState(({ ready, unfinished }) => ({
      ready: { ...ready, [lang]: pack },
      unfinished: without(unfinished, lang),
    }));
    show(undefined);
  } catch (error) {
    show({ phase: 'failed', problem: error instanceof DownloadError ? error.problem : 'storage' });
  } finally {
    if (running.get(lang)?.signal === signal) running.delete(lang);
    await removeUnusedFiles();
  }
}

export const prepareRuntime = async () => (await import('../data/runtime')).runtime.prepare();

/** Never rejects: the outcome shows in the pack's state. Any pack brings the small English one. */
export async function downloadPack(lang: string): Promise<void> {
  await usePacks.loaded;
  for (const wanted of usePacks.getState().ready[PACK_PIVOT] ? [lang] : [PACK_PIVOT, lang]) {
    if (running.has(wanted)) continue;
    const controller = new AbortController();
    running.set(wanted, controller);
    useActivity.setState({ [wanted]: { phase: 'waiting', progress: 0 } });
    markUnfinished(wanted, usePacks.getState().unfinished[wanted] ?? null);
    lastInLine = lastInLine.then(() => install(wanted, controller.signal));
  }
  await lastInLine;
}

function forgetDownload(lang: string) {
  running.get(lang)?.abort();
  running.delete(lang);
  useActivity.setState({ [lang]: undefined });
  usePacks.setState(({ unfinished }) => ({ unfinished: without(unfinished, lang) }));
}

/** An older version of the pack stays. */
export function cancelDownload(lang: string): Promise<void> {
  forgetDownload(lang);
  return removeUnusedFiles();
}

export function deletePack(lang: string): Promise<void> {
  usePacks.setState(({ ready }) => ({ ready: without(ready, lang) }));
  return cancelDownload(lang);
}

export async function deleteAllPacks(): Promise<void> {
  await usePacks.loaded;
  Object.keys(usePacks.getState().unfinished).forEach(forgetDownload);
  usePacks.setState({ ready: {} });
  await lastInLine;
  await removeUnusedFiles();
}

const verifying = new Map<PackManifest, Promise<void>>();

/** A pack that is damaged, or too old for this app, becomes "failed"; Retry fetches what differs. */
export function verifyPack(pack: PackManifest): Promise<void> {
  const check = verifying.get(pack) ?? retireIfDamaged(pack).finally(() => verifying.delete(pack));
  verifying.set(pack, check);
  return check;
}

async function retireIfDamaged(pack: PackManifest): Promise<void> {
  for (const piece of piecesOf(pack.files)) {
    if (isRunnable(pack) && (await isStored(piece))) continue;
    if (usePacks.getState().ready[pack.lang] !== pack) return;
    if (!running.has(pack.lang)) markUnfinished(pack.lang, pack);
    return usePacks.setState(({ ready }) => ({ ready: without(ready, pack.lang) }));
  }
}
