import { useEffect, useRef, useState } from 'react';
import { showToast } from '@/lib/toast';
import { listen, type Heard, type ListenFailure } from '@/modules/speech';
import type { TutorSession } from '@/schemas/tutor';
import { t } from '../strings';
import { sendDictated } from './conversation';
import { ratePronunciation } from './pronunciation';

/** A shorter press is a tap, which listens until the next tap. */
const HOLD_MS = 400;
const MAX_TURN_MS = 60_000;

export function useDictation({ id, lang }: TutorSession) {
  /** What has been heard so far, while listening. */
  const [transcript, setTranscript] = useState<string>();
  const [failure, setFailure] = useState<ListenFailure>();
  const listening = useRef<{ stop(): void }>(undefined);
  const pressedAt = useRef<number>(undefined);
  const stop = () => listening.current?.stop();
  useEffect(() => stop, []);

  function start() {
    const segments: Heard[] = [];
    const heard = (partial = '') => [...segments.map(({ text }) => text), partial].join(' ').trim();
    const limit = setTimeout(stop, MAX_TURN_MS);
    setFailure(undefined);
    setTranscript('');
    listening.current = listen(lang, {
      onPartial: (partial) => setTranscript(heard(partial)),
      onFinal(segment) {
        segments.push(segment);
        setTranscript(heard());
      },
      onEnd(reason) {
        clearTimeout(limit);
        listening.current = undefined;
        setTranscript(undefined);
        setFailure(reason);
        if (heard()) void sendDictated(id, heard(), ratePronunciation(segments));
        else if (!reason) showToast(t('nothingHeard'));
      },
    });
  }

  const toggle = () => (listening.current ? stop() : start());
  const handlers = {
    onPressIn() {
      pressedAt.current = Date.now();
      toggle();
    },
    onPressOut() {
      if (Date.now() - (pressedAt.current ?? Infinity) >= HOLD_MS) stop();
    },
    // A screen reader's activation is a press with no touch before it.
    onPress() {
      if (pressedAt.current === undefined) toggle();
      pressedAt.current = undefined;
    },
  };
  return { transcript, failure, handlers, dismissFailure: () => setFailure(undefined) };
}
