import type { FailureDetails } from '@/backend/failure';
import type { ErrorCode } from '@/schemas/errors';

export type ToWorker<Request> =
  { kind: 'call'; id: number; request: Request; pro: boolean } | { kind: 'abort'; id: number };

export type FromWorker<Reply, Part> =
  | { kind: 'part'; id: number; part: Part }
  | { kind: 'reply'; id: number; reply: Reply }
  | { kind: 'failure'; id: number; code: ErrorCode; message: string; details: FailureDetails }
  | { kind: 'fault'; id: number; error: unknown };
