import { openChatModel } from '@/backend/engines/llama/chat-model';
import type { ChatReply, ChatRequest, LlamaOptions } from '@/backend/engines/llama/protocol';
import { serveCalls } from '@/backend/engines/worker-host';
import { Failure } from '@/backend/failure';

let opening: ReturnType<typeof openChatModel> | undefined;

serveCalls<ChatRequest | null, ChatReply | null, string>(async (request, job, emit) => {
  opening ??= openChatModel(JSON.parse(process.argv[2] ?? '') as LlamaOptions);
  const reply = await opening.catch(() => {
    opening = undefined;
    throw new Failure('model_unavailable', 'The language model did not load.');
  });
  return request && reply(request, job.signal, emit);
});
