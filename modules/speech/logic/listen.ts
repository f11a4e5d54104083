import {
  ExpoSpeechRecognitionModule as Recognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionResult,
} from 'expo-speech-recognition';
import { t } from '../strings';
import { mayListen } from './microphone';
import { microphone, stopSpeaking } from './speak';
import { speechLocale } from './voices';

export type ListenFailure =
  'denied' | 'unavailable' | 'language' | 'network' | 'microphone' | 'failed';

export interface Heard {
  text: string;
  /** From 0 to 1, or null where the recogniser gave none. */
  confidence: number | null;
  /** Only the words that the recogniser rated. */
  words: { word: string; confidence: number }[];
}

export interface Listener {
  /** The segment being spoken, so far. */
  onPartial?: (text: string) => void;
  /** A finished segment. A partial that the recogniser never finished arrives here too. */
  onFinal: (heard: Heard) => void;
  /** Once, after the last segment. */
  onEnd: (failure?: ListenFailure) => void;
}

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, ListenFailure | null>> = {
  'no-speech': null,
  'speech-timeout': null,
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'language',
  network: 'network',
  'audio-capture': 'microphone',
};
const RESTART_MS = 250;
const LAST_RESULT_MS = 2_000;

export const listenFailureMessage = (failure: ListenFailure): string => t(failure);

// Platforms give 0 or -1 for "not rated".
const toHeard = ({ transcript, confidence, segments }: ExpoSpeechRecognitionResult): Heard => ({
  text: transcript.trim(),
  confidence: confidence > 0 ? confidence : null,
  words: segments
    .filter((segment) => segment.confidence > 0)
    .map((segment) => ({ word: segment.segment.trim(), confidence: segment.confidence })),
});

/** Listens until stopped. Recognisers end by themselves after a pause, so it starts them again. */
export function listen(lang: string, listener: Listener): { stop: () => void } {
  let phase: 'waiting' | 'listening' | 'stopping' | 'ended' = 'waiting';
  let partial = '';
  let failure: ListenFailure | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let subscriptions: { remove(): void }[] = [];

  function finishSegment(heard: Heard = { text: partial, confidence: null, words: [] }) {
    partial = '';
    if (heard.text) listener.onFinal(heard);
  }

  function end() {
    if (phase === 'ended') return;
    phase = 'ended';
    microphone.open = false;
    clearTimeout(timer);
    for (const subscription of subscriptions) subscription.remove();
    finishSegment();
    listener.onEnd(failure);
  }

  function start() {
    phase = 'listening';
    microphone.open = true;
    Recognizer.start({
      lang: speechLocale(lang),
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
    });
  }

  function subscribe() {
    subscriptions = [
      Recognizer.addListener('result', ({ isFinal, results: [best] }) => {
        if (!best?.transcript.trim()) return;
        if (isFinal) return finishSegment(toHeard(best));
        partial = best.transcript.trim();
        listener.onPartial?.(partial);
      }),
      Recognizer.addListener('error', ({ error }) => {
        if (phase !== 'stopping' && FAILURES[error] !== null) failure = FAILURES[error] ?? 'failed';
      }),
      Recognizer.addListener('end', () => {
        if (phase === 'stopping' || failure) return end();
        if (phase !== 'listening') return;
        phase = 'waiting';
        timer = setTimeout(start, RESTART_MS);
        finishSegment();
      }),
    ];
  }

  async function begin() {
    if (!(await mayListen())) failure = 'denied';
    else if (!Recognizer.isRecognitionAvailable()) failure = 'unavailable';
    await stopSpeaking();
    if (failure || phase === 'ended') return end();
    subscribe();
    start();
  }

  begin().catch(() => {
    failure = 'failed';
    end();
  });

  return {
    stop() {
      if (phase === 'waiting') return end();
      if (phase !== 'listening') return;
      phase = 'stopping';
      timer = setTimeout(() => {
        end();
        Recognizer.abort();
      }, LAST_RESULT_MS);
      Recognizer.stop();
    },
  };
}
