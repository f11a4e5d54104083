import { create } from 'zustand';
import { showToast } from '@/lib/toast';
import { speakIfAutomatic } from '@/modules/speech';
import {
  detectLanguage,
  Operation,
  type PairChoice,
  type Problem,
  type TextResult,
} from '@/modules/translation';
import { AUTO, languageName } from '@/schemas/languages';
import {
  countChars,
  MAX_TEXT_CHARS,
  MIN_DETECT_CHARS,
  MIN_DETECT_CONFIDENCE,
} from '@/schemas/limits';
import type { Detection } from '@/schemas/translation';
import { noteLanguageUsed } from '@/state/settings';
import { t } from '../strings';
import { endsDraft, looksPasted, type Draft } from './edits';
import { currentPair, setPair, turnedPair } from './pair';

export const TRANSLATE_AFTER_MS = 600;
const DETECT_AFTER_MS = 200;
/** A source that the user chose gives way only to a detection this sure. */
const OVERRULING_CONFIDENCE = 0.9;

interface Typing {
  text: string;
  /** A language, `unclear`, or null when there is nothing to say yet. */
  detected: string | null;
  result: (TextResult & { historyId: string | null }) | null;
  problem: Problem | null;
  /** The result, if any, is for an earlier text. */
  working: boolean;
  preparing: number | null;
}

export const UNCLEAR = 'unclear';
const BLANK = { detected: null, result: null, problem: null, working: false, preparing: null };

export const useTyping = create<Typing>(() => ({ text: '', ...BLANK }));
const show = useTyping.setState;

let draft: (Draft & { operation: Operation; chosenSource?: string }) | undefined;
let inFlight = new AbortController();
let timers: ReturnType<typeof setTimeout>[] = [];

/** Drops whatever was waiting or running for an earlier text. */
function supersede(): AbortSignal {
  timers.forEach(clearTimeout);
  timers = [];
  inFlight.abort();
  inFlight = new AbortController();
  return inFlight.signal;
}

const chipFor = ({ detectedLang, confidence }: Detection) =>
  detectedLang && confidence >= MIN_DETECT_CONFIDENCE ? detectedLang : UNCLEAR;

function turnPair(): void {
  const turned = turnedPair(currentPair());
  noteLanguageUsed(currentPair().target);
  setPair(turned);
  showToast(t('swapped', { language: languageName(turned.target) }));
}

async function translate(signal: AbortSignal, mayTurn: boolean): Promise<void> {
  if (!draft) return;
  const { operation, chosenSource } = draft;
  const text = useTyping.getState().text.trim();
  const pair = { ...currentPair(), ...(chosenSource && { source: chosenSource }) };
  if (pair.source === AUTO && countChars(text) < MIN_DETECT_CHARS) {
    return show({ ...BLANK, detected: UNCLEAR });
  }

  const onPreparing = (preparing: number) => show({ preparing });
  const outcome = await operation.translateText(text, pair, { signal, onPreparing, save: false });
  if (outcome.status === 'dropped') return;
  if (outcome.status === 'failed') {
    const { problem } = outcome;
    if (problem.kind === 'unclear') return show({ ...BLANK, detected: UNCLEAR });
    const named = problem.kind === 'unsupported' ? problem.detectedLang : undefined;
    return show(({ detected }) => ({ ...BLANK, problem, detected: named ?? detected }));
  }

  const { result } = outcome;
  const overruled =
    !chosenSource &&
    result.detectedLang === pair.target &&
    result.confidence >= OVERRULING_CONFIDENCE;
  if (mayTurn && (result.sourceLang === pair.target || overruled)) {
    turnPair();
    return translate(signal, false);
  }
  operation.save(result, result);
  const detected = result.sourceLang === AUTO ? null : result.sourceLang;
  show({ ...BLANK, detected, result: { ...result, historyId: operation.historyId } });
  if (result.unchanged) return;
  noteLanguageUsed(result.sourceLang);
  await speakIfAutomatic(result.translatedText, result.targetLang);
}

async function detect(text: string, signal: AbortSignal): Promise<void> {
  const detection = await detectLanguage(text, signal);
  if (detection && !signal.aborted && useTyping.getState().working) {
    show({ detected: chipFor(detection) });
  }
}

function schedule(delayMs: number): void {
  const signal = supersede();
  const { text } = useTyping.getState();
  const length = countChars(text.trim());
  if (length === 0 || countChars(text) > MAX_TEXT_CHARS) return show(BLANK);
  show(({ problem }) => ({ working: true, problem: problem?.kind === 'limit' ? problem : null }));
  timers.push(setTimeout(() => void translate(signal, true), delayMs));
  const undecided = currentPair().source === AUTO && !draft?.chosenSource;
  if (delayMs > 0 && undecided && length >= MIN_DETECT_CHARS) {
    timers.push(setTimeout(() => void detect(text, signal), DETECT_AFTER_MS));
  }
}

export function editText(text: string, { pasted = false } = {}): void {
  const now = Date.now();
  const before = useTyping.getState().text;
  const paste = pasted || looksPasted(before, text);
  if (!draft || paste || endsDraft(draft, text, now)) {
    if (text === '') draft?.operation.leave();
    draft = { operation: new Operation('text'), longest: 0, editedAt: now };
    show({ result: null });
  }
  draft.longest = Math.max(draft.longest, countChars(text.trim()));
  draft.editedAt = now;
  show({ text });
  schedule(paste ? 0 : TRANSLATE_AFTER_MS);
}

/** For Retry, and after a change of language. Neither costs another translation. */
export const translateAgain = (): void => schedule(0);

/** Overrides the detected language for this input only. */
export function chooseSource(source: string): void {
  if (draft) draft.chosenSource = source === AUTO ? undefined : source;
  show({ detected: source === AUTO ? null : source });
  translateAgain();
}

export function changePair(pair: PairChoice): void {
  if (draft && pair.source !== AUTO) draft.chosenSource = pair.source;
  else if (draft && currentPair().source !== AUTO) draft.chosenSource = undefined;
  setPair(pair);
  translateAgain();
}

/** Turns the pair round, and the translation into the input. */
export function swapPair(): void {
  const { result, detected, working } = useTyping.getState();
  const pair = currentPair();
  const known = pair.source === AUTO && detected !== UNCLEAR ? detected : null;
  const { target } = turnedPair({ ...pair, source: known ?? pair.source });
  if (result && !working) show({ text: result.translatedText, result: null });
  if (draft) draft.longest = countChars(useTyping.getState().text.trim());
  changePair({ source: pair.target, target });
}

export const leaveResult = (): void => draft?.operation.leave();
