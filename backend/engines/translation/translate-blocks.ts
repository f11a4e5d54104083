import { hasWords } from '@/core/text';
import type { BlocksRequest, TextBlock, TranslatedBlock } from '@/schemas/translation';
import {
  isSentenceFailure,
  languageUnclear,
  namingDetected,
  NOTHING_DETECTED,
  type RequestTools,
} from './request-tools';
import { detectPhotoLanguages, shareScript } from './photo-languages';
import { labelOf, type Route } from './routes';
import type { Translator } from './types';

export async function translateBlocks(
  tools: RequestTools,
  { blocks, source, target }: BlocksRequest,
  onBlock: (block: TranslatedBlock) => void,
): ReturnType<Translator['translateBlocks']> {
  const unchanged = (block: TextBlock) => ({ ...block, unchanged: true }) as const;
  const worded = blocks.filter(({ text }) => hasWords(text));
  if (!worded.length) {
    return {
      ...NOTHING_DETECTED,
      engine: 'online',
      unchanged: true,
      blocks: blocks.map(unchanged),
    };
  }

  const texts = worded.map(({ text }) => text);
  const { detection, main, exceptions } = await detectPhotoLanguages(
    texts,
    { source, target },
    tools.detect,
  );
  if (!main) throw languageUnclear();
  if (main !== target) await tools.open({ source: main, target }).catch(namingDetected(detection));

  let firstError: unknown;
  /** A block in a language that has no route yet is better read as the photo's, if it can be. */
  async function languageOf(exception: string | undefined, main: string) {
    if (!exception || exception === target) return exception ?? main;
    try {
      await tools
        .open({ source: exception, target })
        .catch(namingDetected({ ...detection, detectedLang: exception }));
      return exception;
    } catch (error) {
      firstError ??= error;
      return main !== target && shareScript(exception, main) ? main : undefined;
    }
  }
  const languages = await Promise.all(exceptions.map((exception) => languageOf(exception, main)));
  const languageById = new Map(worded.map(({ id }, at) => [id, languages[at]]));

  const routes = new Set<Route>();
  async function translateBlock(block: TextBlock): Promise<TranslatedBlock | undefined> {
    const language = languageById.has(block.id) ? languageById.get(block.id) : target;
    if (!language) return undefined;
    if (language === target) return unchanged(block);
    const pair = { source: language, target };
    try {
      const text = await tools.translate(block.text, pair);
      routes.add(await tools.open(pair));
      return { id: block.id, text };
    } catch (error) {
      if (!isSentenceFailure(error)) throw error;
      firstError ??= error;
      return undefined;
    }
  }

  const results = await Promise.all(
    blocks.map(async (block) => {
      const result = await translateBlock(block);
      if (result) onBlock(result);
      return result ?? [];
    }),
  );
  if (!routes.size && firstError) throw firstError;
  const outcome = { ...detection, ...labelOf([...routes]), blocks: results.flat() };
  return routes.size ? outcome : { ...outcome, unchanged: true };
}
