import { EngineProcess } from '@/backend/engines/engine-process';
import { backgroundJob, type Job } from '@/backend/engines/job';
import type { ChatReply, ChatRequest, LlamaOptions } from './protocol';

export type { ChatMessage, ChatReply, ChatRequest } from './protocol';

export interface LlamaEngine {
  /** Throws `model_unavailable` if the file does not load, and `busy` past `maxWaiting`. */
  chat(request: ChatRequest, job: Job, onText?: (text: string) => void): Promise<ChatReply>;
  load(): Promise<void>;
  stop(): void;
}

/** One GGUF model on llama.cpp, in a process of its own. */
export function createLlamaEngine(options: LlamaOptions & { maxWaiting: number }): LlamaEngine {
  const child = new EngineProcess<ChatRequest | null, ChatReply, string>({
    worker: 'llama',
    args: [JSON.stringify(options)],
    concurrency: options.slots,
    maxWaiting: options.maxWaiting,
  });
  return {
    chat: (request, job, onText) => child.call(request, job, onText),
    load: async () => void (await child.call(null, backgroundJob())),
    stop: () => child.stop(),
  };
}
