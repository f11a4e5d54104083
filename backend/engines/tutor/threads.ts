import { weightOf } from '@/core/text';
import { TUTOR_CONTEXT_MESSAGES, type Turn } from '@/schemas/tutor';

/** Each further message slows a reply, and each fewer makes reading ahead more frequent. */
const MAX_TURNS = 48;
/** About two thirds of the model's context. */
const MAX_WEIGHT = 18_000;
const FORGET_MS = 10 * 60_000;

const same = (a: Turn, b?: Turn) => a.role === b?.role && a.text === b.text;

/**
 * llama.cpp skips only the unchanged start of a prompt, so a window that slid each turn would be
 * read whole each turn. Here its start stays put while it grows from 30 messages to 48; then the
 * last 30 are read ahead, while the learner reads the reply.
 */
export function createThreads() {
  const threads = new Map<
    string,
    { turns: Turn[]; read?: Promise<unknown>; expiry: NodeJS.Timeout }
  >();

  /** The request's messages, after the earlier ones that the model has already read. */
  async function recall(thread: string, window: Turn[]): Promise<Turn[]> {
    const { turns = [], read } = threads.get(thread) ?? {};
    await read;
    const before = window.slice(0, -1);
    const start = turns.length - before.length;
    const continues =
      window.length === TUTOR_CONTEXT_MESSAGES &&
      start > 0 &&
      before.every((turn, at) => same(turn, turns[start + at]));
    return continues ? [...turns.slice(0, start), ...window] : window;
  }

  function remember(thread: string, all: Turn[], readAhead: (turns: Turn[]) => Promise<unknown>) {
    const isFull =
      all.length >= MAX_TURNS || weightOf(all.map(({ text }) => text).join('')) > MAX_WEIGHT;
    const turns = isFull ? all.slice(1 - TUTOR_CONTEXT_MESSAGES) : all;
    const read = turns.length < all.length ? readAhead(turns).catch(() => undefined) : undefined;
    clearTimeout(threads.get(thread)?.expiry);
    const expiry = setTimeout(() => threads.delete(thread), FORGET_MS).unref();
    threads.set(thread, { turns, read, expiry });
  }
  return { recall, remember };
}
