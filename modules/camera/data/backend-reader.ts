import { callAsUser } from '@/lib/api';
import { recognitionSchema, type Recognition } from '@/schemas/recognition';
import type { Photo } from '../logic/photo';
import { openFile } from './photo-files';

/** The upload and the queue are one silent wait, far longer than a translation's. */
const READING_TIMEOUT_MS = 60_000;

export async function readOnBackend(
  photo: Photo,
  lang: string,
  { operationId, signal }: { operationId: string; signal: AbortSignal },
  onPart: (part: Recognition) => void,
): Promise<Recognition> {
  const body = new Uint8Array(await (await openFile(photo.uri)).arrayBuffer());
  return callAsUser(`/recognize?lang=${encodeURIComponent(lang)}&operationId=${operationId}`, {
    body,
    reply: recognitionSchema,
    parts: { schema: recognitionSchema, onPart },
    signal,
    timeoutMs: READING_TIMEOUT_MS,
  });
}
