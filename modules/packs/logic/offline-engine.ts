import { AUTO } from '@/schemas/languages';
import { MIN_DETECT_CONFIDENCE } from '@/schemas/limits';
import { PACK_PIVOT, type PackDirection, type PackListing } from '@/schemas/packs';
import { usePacks } from '../data/pack-store';
import { modelOf } from '../data/model-files';
import { verifyPack } from './downloads';

interface Pair {
  source: string;
  target: string;
}

export type OfflinePlan =
  | { kind: 'ready'; source: string; confidence: number }
  | { kind: 'unclear' }
  /** `needs-pack` offers the download; `needs-connection` is for a language with no pack. */
  | { kind: 'needs-pack' | 'needs-connection'; lang: string };

const serves = (pack: PackListing | undefined, direction: PackDirection) =>
  !!pack && (pack.lang === PACK_PIVOT || pack.directions.includes(direction));

function lackOf(lang: string, direction: PackDirection) {
  const { ready, offered } = usePacks.getState();
  if (serves(ready[lang], direction)) return undefined;
  const downloadable = serves(
    offered?.find((pack) => pack.lang === lang),
    direction,
  );
  return { kind: downloadable ? 'needs-pack' : 'needs-connection', lang } as const;
}

/** No download is offered if it would not be enough, and English comes with any other pack. */
function firstLack({ source, target }: Pair) {
  const lacks = [lackOf(target, 'fromEnglish'), lackOf(source, 'toEnglish')];
  return (
    lacks.find((lack) => lack?.kind === 'needs-connection') ??
    lacks.find((lack) => lack && lack.lang !== PACK_PIVOT) ??
    lacks.find(Boolean)
  );
}

async function detectSource(text: string, hints: string[]) {
  const { detectLanguage } = await import('@/core/detection');
  return detectLanguage(text, { hints, among: Object.keys(usePacks.getState().ready) });
}

/** Resolves "auto" among the ready packs, and says whether they cover the pair. */
async function plan(request: Pair & { text: string; hints: string[] }): Promise<OfflinePlan> {
  const { source, target, text, hints } = request;
  await usePacks.loaded;
  if (source !== AUTO) return firstLack(request) ?? { kind: 'ready', source, confidence: 1 };

  const targetLack = target === PACK_PIVOT ? undefined : lackOf(target, 'fromEnglish');
  if (targetLack) return targetLack;
  const { detectedLang, confidence } = await detectSource(text, hints);
  if (!detectedLang || confidence < MIN_DETECT_CONFIDENCE) return { kind: 'unclear' };
  const lack = detectedLang === target ? undefined : firstLack({ source: detectedLang, target });
  return lack ?? { kind: 'ready', source: detectedLang, confidence };
}

function stepThrough(lang: string, direction: PackDirection, pair: Pair) {
  if (lang === PACK_PIVOT) return [];
  const pack = usePacks.getState().ready[lang];
  if (!pack || !serves(pack, direction)) throw new Error('The pack is not on this device.');
  return [{ pack, model: modelOf(pack, direction), pair }];
}

async function translate(
  text: string,
  pair: Pair,
  signal: AbortSignal,
): Promise<{ text: string; basic?: boolean }> {
  const [{ translateText }, { runtime }] = await Promise.all([
    import('@/core/text'),
    import('../data/runtime'),
    usePacks.loaded,
  ]);
  const steps = [
    ...stepThrough(pair.source, 'toEnglish', { source: pair.source, target: PACK_PIVOT }),
    ...stepThrough(pair.target, 'fromEnglish', { source: PACK_PIVOT, target: pair.target }),
  ];

  const translation = await translateText(text, pair, async (original) => {
    let sentence = original;
    for (const { pack, ...step } of steps) {
      sentence = await runtime
        .translate({ ...step, sentence }, signal)
        .catch(async (error: Error) => {
          if (error.name !== 'DecoderError') await verifyPack(pack);
          throw error;
        });
    }
    return sentence;
  });
  return { text: translation, ...(steps.some(({ pack }) => pack.basic) && { basic: true }) };
}

export const offlineEngine = { plan, translate };
