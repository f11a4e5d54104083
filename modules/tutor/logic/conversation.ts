import * as z from 'zod';
import { create } from 'zustand';
import { ApiError, callAsUser } from '@/lib/api';
import { newId } from '@/lib/ids';
import { speakIfAutomatic } from '@/modules/speech';
import { countChars } from '@/schemas/limits';
import {
  MAX_TURN_CHARS,
  TUTOR_CONTEXT_MESSAGES,
  tutorPartSchema,
  tutorReplySchema,
  type TutorMessage,
  type TutorPart,
  type TutorSession,
} from '@/schemas/tutor';
import { useSettings } from '@/state/settings';
import {
  findSession,
  messagesOf,
  removeAllSessions,
  removeSession,
  updateSession,
} from '../data/chats';
import type { Pronunciation } from './pronunciation';

const PREVIEW_CHARS = 80;

/** A turn on its way. Its text stays the stored draft until the answer is saved. */
interface Pending {
  said: TutorMessage;
  answer: TutorMessage;
  typedAhead: string;
  cancel: AbortController;
}

interface Exchange {
  pending?: Pending;
  failure?: ApiError;
  /** Kept while the draft is still what was dictated. */
  dictated?: Pronunciation & { text: string };
}

/** By chat, and outside the screens, so that a reply finishes after its screen has gone. */
export const useExchanges = create<Record<string, Exchange | undefined>>(() => ({}));

const exchangeOf = (id: string): Exchange => useExchanges.getState()[id] ?? {};
const updateExchange = (id: string, change: Exchange) =>
  useExchanges.setState({ [id]: { ...exchangeOf(id), ...change } });

function updatePending(id: string, change: (pending: Pending) => Partial<Pending>) {
  const { pending } = exchangeOf(id);
  if (pending) updateExchange(id, { pending: { ...pending, ...change(pending) } });
}

export function setDraft(id: string, text: string): void {
  if (exchangeOf(id).pending) updatePending(id, () => ({ typedAhead: text }));
  else updateSession(id, { draft: text });
}

export const canSend = (draft: string): boolean =>
  draft.trim() !== '' && countChars(draft) <= MAX_TURN_CHARS;

function newMessage(
  sessionId: string,
  role: TutorMessage['role'],
  after?: TutorMessage,
): TutorMessage {
  // Messages are ordered by time, which must therefore rise even if the clock was set back.
  const time = Math.max(Date.now(), after ? Date.parse(after.createdAt) + 1 : 0);
  return {
    id: newId(),
    sessionId,
    role,
    text: '',
    spoken: false,
    corrections: [],
    pronunciationScore: null,
    unclearWords: [],
    createdAt: new Date(time).toISOString(),
  };
}

async function ask({ id, lang, level, topic }: TutorSession, { said, cancel }: Pending) {
  const earlier = [...messagesOf(id).getState().items].reverse();
  const messages = [...earlier, ...(said.text ? [said] : [])]
    .slice(-TUTOR_CONTEXT_MESSAGES)
    .map(({ role, text, spoken }) => ({ role, text, spoken }));
  const onPart = ({ review, more = '' }: TutorPart) =>
    updatePending(id, (now) => ({
      said: { ...now.said, ...review },
      answer: { ...now.answer, text: now.answer.text + more },
    }));
  const { nativeLang } = useSettings.getState();
  return callAsUser('/tutor', {
    body: { lang, level, topic, messages, nativeLang },
    reply: tutorReplySchema,
    parts: { schema: tutorPartSchema, onPart },
    signal: cancel.signal,
  });
}

/** Sends the draft. In an empty chat with no draft, the tutor speaks first. */
export async function sendTurn(id: string): Promise<void> {
  const messages = messagesOf(id);
  await messages.load();
  const session = findSession(id);
  const [latest] = messages.getState().items;
  const { pending: busy, dictated } = exchangeOf(id);
  if (!session || busy) return;
  const text = session.draft.trim();
  if (!canSend(text) && (text || latest)) return;

  const speech = dictated?.text === text && { ...dictated, spoken: true };
  const said = { ...newMessage(id, 'user', latest), text, ...speech };
  const answer = newMessage(id, 'tutor', said);
  const pending = { said, answer, typedAhead: '', cancel: new AbortController() };
  updateExchange(id, { pending, failure: undefined });
  const typedAhead = () => exchangeOf(id).pending?.typedAhead ?? '';
  try {
    const { reply, ...review } = await ask(session, pending);
    if (pending.cancel.signal.aborted) return;
    if (text) void messages.put({ ...said, ...review });
    if (reply) void messages.put({ ...answer, text: reply });
    const preview = [...(reply || text)].slice(0, PREVIEW_CHARS).join('');
    updateSession(id, { draft: typedAhead(), preview, updatedAt: answer.createdAt });
    updateExchange(id, { dictated: undefined });
    if (reply) void speakIfAutomatic(reply, session.lang);
  } catch (error) {
    updateSession(id, { draft: `${text} ${typedAhead()}`.trim() });
    if (!(error instanceof ApiError)) throw error;
    updateExchange(id, { failure: error });
  } finally {
    updateExchange(id, { pending: undefined });
  }
}

/** Speech alone is sent at once. After typed words it joins the draft, to be read over first. */
export async function sendDictated(id: string, text: string, rating: Pronunciation): Promise<void> {
  const { pending } = exchangeOf(id);
  const typed = (pending?.typedAhead ?? findSession(id)?.draft ?? '').trim();
  setDraft(id, `${typed} ${text}`.trim());
  updateExchange(id, { dictated: { ...rating, text } });
  if (!typed) await sendTurn(id);
}

/** Only saves time on the first turn, so its failure does not matter. */
export const prepareTutor = (lang: string): void =>
  void callAsUser('/tutor/prepare', { body: { lang }, reply: z.object({}) }).catch(() => undefined);

export function deleteChat(session: TutorSession): Promise<void> {
  exchangeOf(session.id).pending?.cancel.abort();
  return removeSession(session);
}

export function deleteAllChats(): Promise<void> {
  for (const exchange of Object.values(useExchanges.getState())) exchange?.pending?.cancel.abort();
  useExchanges.setState({}, true);
  return removeAllSessions();
}
