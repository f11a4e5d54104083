import { create } from 'zustand';
import { listen, speakIfAutomatic, type ListenFailure } from '@/modules/speech';
import { Operation, type PairChoice, type Problem, type TextResult } from '@/modules/translation';
import type { Phrase } from '@/schemas/records';

export const SILENCE_LIMIT_MS = 60_000;
export const LENGTH_LIMIT_MS = 5 * 60_000;

export interface Segment {
  text: string;
  pair: PairChoice;
  result?: TextResult;
}

interface RecordingState {
  phase: 'listening' | 'finishing' | 'ended';
  /** The direction of the turn being spoken. */
  pair: PairChoice;
  partial: string;
  segments: Segment[];
  problem?: Problem;
  preparing?: number;
  failure?: ListenFailure;
  stoppedBy?: 'silence' | 'length';
}

const reversed = ({ source, target }: PairChoice) => ({ source: target, target: source });

/** One recording, from the microphone's tap to its history item. It counts once. */
export class Recording {
  readonly state;
  readonly operation = new Operation('voice');
  private readonly signal = new AbortController().signal;
  private listener: { stop(): void } | undefined;
  private translating = Promise.resolve();
  private turnEnding = false;
  private silenceTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly lengthTimer = setTimeout(() => this.stop('length'), LENGTH_LIMIT_MS);

  constructor(
    private readonly firstPair: PairChoice,
    readonly conversation: boolean,
  ) {
    this.state = create<RecordingState>(() => ({
      phase: 'listening',
      pair: firstPair,
      partial: '',
      segments: [],
    }));
    this.restartSilenceTimer();
    this.startTurn();
  }

  stop(stoppedBy?: RecordingState['stoppedBy']): void {
    if (this.state.getState().phase !== 'listening') return;
    this.state.setState({ phase: 'finishing', stoppedBy });
    if (this.listener) this.listener.stop();
    else void this.finish();
  }

  /** Hands the microphone to the other speaker. */
  endTurn(): void {
    if (this.turnEnding) return;
    this.turnEnding = true;
    this.listener?.stop();
  }

  /** Translates what has no translation yet, and keeps the history item up to date. */
  translatePending = (): Promise<void> =>
    (this.translating = this.translating.then(async () => {
      for (const segment of this.state.getState().segments.filter(({ result }) => !result)) {
        if (!(await this.translate(segment))) break;
      }
      if (this.state.getState().phase !== 'listening') this.save();
    }));

  /** All that has been translated, as one phrase in the first turn's direction. */
  phrase(): (Phrase & TextResult) | undefined {
    const results = this.state.getState().segments.flatMap(({ result }) => result ?? []);
    const first = results.find(({ unchanged }) => !unchanged) ?? results[0];
    if (!first) return undefined;
    const { source: sourceLang, target: targetLang } = this.firstPair;
    const textIn = (lang: string) =>
      results
        .map((result) => (result.sourceLang === lang ? result.sourceText : result.translatedText))
        .join(this.conversation ? '\n' : ' ');
    const basic = results.some((result) => result.basic);
    return {
      ...first,
      basic,
      sourceLang,
      targetLang,
      sourceText: textIn(sourceLang),
      translatedText: textIn(targetLang),
    };
  }

  private startTurn(): void {
    const { pair } = this.state.getState();
    this.turnEnding = false;
    this.listener = listen(pair.source, {
      onPartial: (partial) => {
        this.restartSilenceTimer();
        this.state.setState({ partial });
      },
      onFinal: ({ text }) => {
        this.restartSilenceTimer();
        this.state.setState(({ segments }) => ({
          partial: '',
          segments: [...segments, { text, pair }],
        }));
        void this.translatePending();
        if (this.conversation) this.endTurn();
      },
      onEnd: (failure) => {
        this.listener = undefined;
        if (failure) this.state.setState({ failure, phase: 'finishing' });
        void (this.state.getState().phase === 'listening' ? this.nextTurn(pair) : this.finish());
      },
    });
  }

  private async nextTurn(ended: PairChoice): Promise<void> {
    await this.translating;
    // Read before the microphone opens again, or it would hear the translation.
    const last = this.state.getState().segments.at(-1);
    if (last?.pair === ended && last.result)
      await speakIfAutomatic(last.result.translatedText, ended.target);
    if (this.state.getState().phase !== 'listening') return;
    this.state.setState({ pair: reversed(ended) });
    this.startTurn();
  }

  private async translate(segment: Segment): Promise<boolean> {
    const outcome = await this.operation.translateText(segment.text, segment.pair, {
      signal: this.signal,
      save: false,
      onPreparing: (preparing) => this.state.setState({ preparing }),
    });
    const problem = outcome.status === 'failed' ? outcome.problem : undefined;
    const result = outcome.status === 'done' ? outcome.result : undefined;
    this.state.setState(({ segments }) => ({
      problem,
      preparing: undefined,
      segments: segments.map((other) => (other === segment ? { ...segment, result } : other)),
    }));
    if (problem?.kind === 'limit') this.stop();

    return problem?.kind !== 'limit';
  }

  private async finish(): Promise<void> {
    clearTimeout(this.silenceTimer);
    clearTimeout(this.lengthTimer);
    await this.translating;
    this.save();
    this.state.setState({ phase: 'ended' });
    const phrase = this.phrase();
    if (phrase && !this.conversation)
      await speakIfAutomatic(phrase.translatedText, phrase.targetLang);
  }

  private save(): void {
    const phrase = this.phrase();
    if (phrase) this.operation.save(phrase, phrase);
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(() => this.stop('silence'), SILENCE_LIMIT_MS);
  }
}
