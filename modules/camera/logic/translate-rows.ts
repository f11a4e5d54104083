import type { BlocksResult, Operation, Outcome, PairChoice } from '@/modules/translation';
import type { TranslatedBlock } from '@/schemas/translation';
import type { PhotoState } from './photo-state';
import { chooseBlocks, photoTexts } from './photo-text';

/** Blocks that arrive together are drawn together. */
const BATCH_MS = 30;

/** Translates the blocks that have no translation yet, and shows each as it arrives. */
export async function translateRows(
  operation: Operation,
  { rows, result: earlier, translations: shown }: PhotoState,
  pair: PairChoice,
  options: { signal: AbortSignal; onPreparing: (share: number) => void },
  update: (change: Partial<PhotoState>) => void,
): Promise<Outcome<BlocksResult>> {
  const translations = { ...shown };
  const { sent } = chooseBlocks(rows);
  const missing = sent.filter(({ id }) => !translations[id]);
  // A reply that was cut after its last block named no language.
  const blocks = missing.length > 0 || earlier ? missing : sent;
  if (blocks.length === 0) return { status: 'dropped' };

  let batch: ReturnType<typeof setTimeout> | undefined;
  const show = () => {
    clearTimeout(batch);
    batch = undefined;
    update({ translations: { ...translations } });
  };
  const asked = new Set(blocks.map(({ id }) => id));
  const note = (block: TranslatedBlock) => {
    if (asked.has(block.id) && block.text.trim()) translations[block.id] = block;
  };

  const outcome = await operation.translateBlocks(blocks, pair, {
    ...options,
    onBlock(block) {
      note(block);
      batch ??= setTimeout(show, BATCH_MS);
    },
    describe(translated) {
      translated.forEach(note);
      return photoTexts(rows, ({ block }) => translations[block.id]?.text);
    },
  });
  show();
  if (outcome.status === 'done' && !(earlier && outcome.result.unchanged)) {
    update({ result: { ...outcome.result, basic: outcome.result.basic ?? earlier?.basic } });
  }
  return outcome;
}
