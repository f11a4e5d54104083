import type { Choice, Row } from './runtime';

/** The most paths that a search follows at once. */
const BEAM_WIDTH = 4;
/** A choice or a path whose log-probability is this far behind the best is not what the model means. */
const HOPELESS = 4;
/** Taken from a path with a doubtful start, which the model rates too highly. */
const DOUBT = 1;
/** Taken for each token that an answer falls short, since saying less is always likelier. */
const SHORTFALL = 1;
/** A loop's unit is a word or a phrase. Longer ones run into the cap. */
const MAX_LOOP_TOKENS = 16;

/** What a sentence's output must be like. */
export interface Rules {
  /** Tokens that the output must begin with. */
  opening: number[];
  /** An output of fewer tokens has probably left something out. */
  usualLength: number;
  /** An output that reaches this many tokens has run away. */
  cap: number;
  /** Whether greedy decoding, having written this, is better given up for a search. */
  isDoubtful(written: number[]): boolean;
  /** Whether this, if it ended here, would be a translation. */
  isAnswer(written: number[]): boolean;
}

export interface Path extends Row {
  /** The log-probability of what is written. */
  score: number;
}

/** Whether the tokens before `end` are one run twice over, and then `more` of it again. */
function repeatsAt(tokens: number[], end: number, more = 0): boolean {
  for (let unit = 1; unit <= MAX_LOOP_TOKENS && 2 * unit + more <= end; unit++) {
    let at = end - unit - more;
    while (at < end && tokens[at] === tokens[at - unit]) at++;
    if (at === end) return true;
  }
  return false;
}

/**
 * Whether a run is starting for the third time: once inside a word, a model has no way out.
 * "No, no, no" and "1,000,000,000" repeat with good reason.
 */
export const endsInLoop = ({ source, written }: Row): boolean =>
  repeatsAt(written, written.length, 1) && !source.some((_, at) => repeatsAt(source, at + 1));

/** The tokens worth following, with their log-probabilities among these. */
export function likeliestOf(tokens: Int32Array, logits: Float32Array): Choice[] {
  const top = Math.max(...logits);
  const total = Math.log(logits.reduce((sum, logit) => sum + Math.exp(logit - top), 0));
  return [...logits].flatMap((logit, at) =>
    logit > top - HOPELESS ? [{ token: tokens[at]!, score: logit - top - total }] : [],
  );
}

/** A beam search for the likeliest whole output that keeps the rules and does not loop. */
export class Beam {
  /** The best finished path so far. */
  answer: Path | undefined;

  constructor(
    private readonly rules: Rules,
    private readonly endToken: number,
    /** A first token that has already led to no answer. */
    private readonly deadEnd?: number,
  ) {}

  /** The paths to follow next, each with its parent. None once it is over. */
  extend<P extends Path>(parents: P[], choicesOf: (parent: P) => Choice[]) {
    const { opening, usualLength, cap, isDoubtful, isAnswer } = this.rules;
    const open: { parent: P; path: Path }[] = [];
    for (const parent of parents) {
      const forced = opening[parent.written.length - 1];
      const choices = forced === undefined ? choicesOf(parent) : [{ token: forced, score: 0 }];
      for (const { token, score } of choices) {
        if (token === this.deadEnd && parent.written.length === opening.length + 1) continue;
        const written = [...parent.written, token];
        const doubt = isDoubtful(written) && !isDoubtful(parent.written) ? DOUBT : 0;
        const path = { source: parent.source, written, score: parent.score + score - doubt };
        if (token !== this.endToken) {
          if (written.length < cap && !endsInLoop(path)) open.push({ parent, path });
          continue;
        }
        path.score -= SHORTFALL * Math.max(0, usualLength - parent.written.length);
        if (path.score > this.scoreToBeat && isAnswer(parent.written)) {
          this.answer = { ...path, written: parent.written };
        }
      }
    }
    open.sort((a, b) => b.path.score - a.path.score);
    // Scores only fall, so a path that is behind the answer stays behind.
    const least = Math.max(this.scoreToBeat, (open[0]?.path.score ?? 0) - HOPELESS);
    return open.slice(0, BEAM_WIDTH).filter(({ path }) => path.score > least);
  }

  private get scoreToBeat(): number {
    return this.answer?.score ?? -Infinity;
  }
}
