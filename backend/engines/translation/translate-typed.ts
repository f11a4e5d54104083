import { hasWords } from '@/core/text';
import { AUTO } from '@/schemas/languages';
import { countChars, MIN_DETECT_CHARS } from '@/schemas/limits';
import type { Detection, TranslatePart, TranslateRequest } from '@/schemas/translation';
import { trusted } from './photo-languages';
import {
  languageUnclear,
  namingDetected,
  NOTHING_DETECTED,
  type RequestTools,
} from './request-tools';
import { labelOf } from './routes';
import type { Translator } from './types';

export async function detectTyped(tools: RequestTools, text: string): Promise<Detection> {
  const [found] = countChars(text.trim()) < MIN_DETECT_CHARS ? [] : await tools.detect([text]);
  return found ?? NOTHING_DETECTED;
}

export async function translateTyped(
  tools: RequestTools,
  { text, source: chosen, target }: TranslateRequest,
  onPart: (part: TranslatePart) => void,
): ReturnType<Translator['translateText']> {
  const unchanged = { text, engine: 'online', unchanged: true } as const;
  if (!hasWords(text)) return { ...NOTHING_DETECTED, ...unchanged };

  const detecting = detectTyped(tools, text);
  // With a chosen source the detector only informs, so it runs alongside and may fail.
  const detection = chosen === AUTO ? detecting : detecting.catch(() => NOTHING_DETECTED);
  const source = chosen === AUTO ? trusted(await detection) : chosen;
  if (!source) throw languageUnclear();
  if (source === target) return { ...(await detection), ...unchanged };

  const pair = { source, target };
  const route = await tools
    .open(pair)
    .catch(async (error: unknown) => namingDetected(await detection)(error));
  let done = 0;
  const translation = await tools.translate(text, pair, () => onPart({ done: ++done }));
  return { ...(await detection), ...labelOf([route]), text: translation };
}
