import { nowIso } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { createRecordStore } from '@/lib/storage/record-store';
import { tutorMessageSchema, tutorSessionSchema, type TutorSession } from '@/schemas/tutor';

const MESSAGES = 'tutor-message';
const messageStore = (name: string) => createRecordStore({ name, schema: tutorMessageSchema });
const opened = new Map<string, ReturnType<typeof messageStore>>();

export const useSessions = createRecordStore({ name: 'tutor-session', schema: tutorSessionSchema });

/** One chat's messages, newest first. Each chat is read only when it is opened. */
export function messagesOf(sessionId: string) {
  const store = opened.get(sessionId) ?? messageStore(`${MESSAGES}/${sessionId}`);
  opened.set(sessionId, store);
  return store;
}

export const findSession = (id: string): TutorSession | undefined =>
  useSessions.getState().items.find((session) => session.id === id);

export function createSession(
  choice: Pick<TutorSession, 'lang' | 'level' | 'topic'>,
): TutorSession {
  const createdAt = nowIso();
  const session = {
    ...choice,
    id: newId(),
    createdAt,
    updatedAt: createdAt,
    draft: '',
    preview: '',
  };
  void useSessions.put(session);
  return session;
}

export function updateSession(id: string, change: Partial<TutorSession>): void {
  const session = findSession(id);
  if (session) void useSessions.put({ ...session, ...change });
}

export async function removeSession(session: TutorSession): Promise<void> {
  await Promise.all([useSessions.remove([session]), messagesOf(session.id).clear()]);
}

export async function removeAllSessions(): Promise<void> {
  await Promise.all([useSessions, ...opened.values()].map((store) => store.clear()));
  await messageStore(MESSAGES).clear();
}
