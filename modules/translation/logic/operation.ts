import { ApiError } from '@/lib/api';
import { nowIso } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { openPaywall } from '@/lib/navigation';
import { ads } from '@/modules/ads';
import { allowance } from '@/modules/entitlement';
import type { HistoryItem } from '@/schemas/records';
import type { TextBlock, TranslatedBlock } from '@/schemas/translation';
import { saveHistoryItem } from '@/state/history';
import { whenPrepared } from './preparing';
import { blocksFromEngine, textFromEngine } from './engines';
import { toProblem, type Problem } from './problem';
import type { Attempt, BlocksResult, PairChoice, TextResult, Translated } from './types';

export type Outcome<Result> =
  | { status: 'done'; result: Result }
  | { status: 'failed'; problem: Problem }
  /** Its signal aborted, so there is nothing to show. */
  | { status: 'dropped' };

type Options = Omit<Attempt, 'operationId'>;
type Texts = Pick<HistoryItem, 'sourceText' | 'translatedText'>;

/** Only the end of a reply names the detected language and the engine. */
const unfinished = ({ source, target }: PairChoice): Translated => ({
  sourceLang: source,
  targetLang: target,
  detectedLang: null,
  confidence: 0,
  engine: 'online',
});

/**
 * One typed input, photo or recording. However many calls it takes, it counts once, opens the
 * paywall once and keeps one history item: allowance, engine, count, history, ad.
 */
export class Operation {
  readonly id = newId();
  private createdAt: string | undefined;
  private counted = false;
  private paywallShown = false;
  private blocksCall: AbortController | undefined;

  constructor(private readonly mode: HistoryItem['mode']) {}

  /** The history item's id, once there is one. */
  get historyId(): string | null {
    return this.createdAt ? this.id : null;
  }

  /** With `save: false`, the caller puts the history item together and calls `save`. */
  async translateText(
    text: string,
    pair: PairChoice,
    { save = true, ...options }: Options & { save?: boolean },
  ): Promise<Outcome<TextResult>> {
    const outcome = await this.translate(options, (attempt) => textFromEngine(text, pair, attempt));
    if (save && outcome.status === 'done') this.save(outcome.result, outcome.result);
    return outcome;
  }

  /**
   * `describe` gives the whole photo's texts for its history item, earlier blocks included. A photo
   * counts once a block has shown, so a call that is left after that runs on, to complete the item.
   */
  async translateBlocks(
    blocks: TextBlock[],
    pair: PairChoice,
    options: Options & {
      onBlock: (block: TranslatedBlock) => void;
      describe: (translated: TranslatedBlock[]) => Texts;
    },
  ): Promise<Outcome<BlocksResult>> {
    const { signal, describe } = options;
    if (signal.aborted) return { status: 'dropped' };
    this.blocksCall?.abort();
    const call = (this.blocksCall = new AbortController());
    let shown = false;
    const onBlock = (block: TranslatedBlock) => {
      if (signal.aborted) return;
      shown ||= !block.unchanged;
      options.onBlock(block);
    };
    const keepShown = () => {
      if (shown && !this.historyId) this.save(unfinished(pair), describe([]));
    };
    const onLeft = () => {
      if (!shown) return call.abort();
      this.count({});
      keepShown();
    };

    signal.addEventListener('abort', onLeft);
    const outcome = await this.translate({ ...options, signal: call.signal }, (attempt) =>
      blocksFromEngine(blocks, pair, attempt, onBlock),
    );
    signal.removeEventListener('abort', onLeft);
    if (outcome.status === 'done') this.save(outcome.result, describe(outcome.result.blocks));
    else keepShown();
    return signal.aborted ? { status: 'dropped' } : outcome;
  }

  /** For a step that is refused at the limit but not counted, such as reading a photo. */
  async gate<Result>(
    options: Options,
    work: (attempt: Attempt) => Promise<Result>,
  ): Promise<Outcome<Result>> {
    if (!allowance.permits(this.id)) return this.stopAtLimit();
    const attempt = { ...options, operationId: this.id };
    try {
      const result = await whenPrepared(() => work(attempt), attempt);
      return options.signal.aborted ? { status: 'dropped' } : { status: 'done', result };
    } catch (error) {
      if (options.signal.aborted) return { status: 'dropped' };
      if (error instanceof ApiError && error.code === 'daily_limit') {
        allowance.noteRefused();
        return this.stopAtLimit();
      }
      return { status: 'failed', problem: toProblem(error) };
    }
  }

  save(result: Translated, { sourceText, translatedText }: Texts): void {
    if (result.unchanged) return;
    const { sourceLang, targetLang, detectedLang, engine, basic } = result;
    this.createdAt ??= nowIso();
    const item = { id: this.id, mode: this.mode, createdAt: this.createdAt, engine, basic };
    const languages = { sourceLang, targetLang, detectedLang };
    void saveHistoryItem({ ...item, ...languages, sourceText, translatedText });
  }

  /** The user has left the result, so an ad that is due may show. */
  leave(): void {
    if (this.counted) ads.leaveResult();
  }

  private async translate<Result extends Translated>(
    options: Options,
    work: (attempt: Attempt) => Promise<Result>,
  ): Promise<Outcome<Result>> {
    const outcome = await this.gate(options, work);
    if (outcome.status === 'done') this.count(outcome.result);
    return outcome;
  }

  private count({ usage, unchanged }: Pick<Translated, 'usage' | 'unchanged'>): void {
    if (usage) allowance.noteOnline(this.id, usage, !unchanged);
    else if (!unchanged) allowance.noteOffline(this.id);
    if (unchanged || this.counted) return;
    this.counted = true;
    ads.noteTranslation();
  }

  private stopAtLimit(): Outcome<never> {
    if (!this.paywallShown) openPaywall('limit');
    this.paywallShown = true;
    return { status: 'failed', problem: { kind: 'limit' } };
  }
}
