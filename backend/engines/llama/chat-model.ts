import { availableParallelism } from 'node:os';
import { getLlama, LlamaChat, LlamaLogLevel, type ChatHistoryItem } from 'node-llama-cpp';
import type { ChatMessage, ChatReply, ChatRequest, LlamaOptions } from './protocol';

interface Slot {
  chat: LlamaChat;
  thread?: string | undefined;
}

const historyItem = ({ role, text }: ChatMessage): ChatHistoryItem =>
  role === 'assistant' ? { type: 'model', response: [text] } : { type: role, text };

export async function openChatModel({ file, contextSize, slots }: LlamaOptions) {
  // llama.cpp's warnings can quote the prompt.
  const llama = await getLlama({ gpu: false, build: 'never', logLevel: LlamaLogLevel.disabled });
  const model = await llama.loadModel({ modelPath: file });
  const context = await model.createContext({
    contextSize,
    sequences: slots,
    // Its threads spin while they wait for each other, so it crawls if one has to share a core.
    threads: Math.max(1, Math.floor(availableParallelism() / 2)),
    // Without it a model with sliding attention, such as Gemma, rereads a long chat every turn.
    swaFullCache: true,
    // On a CPU it goes through a short turn's tokens one by one, which is slow late in a chat.
    flashAttention: false,
  });
  /** Least recently used first. The parent never sends more calls than there are slots. */
  const free: Slot[] = Array.from({ length: slots }, () => ({
    chat: new LlamaChat({ contextSequence: context.getSequence() }),
  }));

  return async function reply(
    { messages, maxTokens, temperature = 0, jsonSchema, thread }: ChatRequest,
    signal: AbortSignal,
    onTextChunk: (text: string) => void,
  ): Promise<ChatReply> {
    const own = thread === undefined ? -1 : free.findIndex((slot) => slot.thread === thread);
    const [{ chat }] = free.splice(Math.max(own, 0), 1) as [Slot];
    try {
      const readBefore = chat.sequence.tokenMeter.usedInputTokens;
      const { response, metadata } = await chat.generateResponse(messages.map(historyItem), {
        grammar: jsonSchema && (await llama.createGrammarForJsonSchema(jsonSchema as never)),
        maxTokens,
        temperature,
        repeatPenalty: { penalty: 1.05 },
        budgets: { thoughtTokens: 0 },
        signal,
        onTextChunk,
      });
      return {
        text: response,
        finished: metadata.stopReason !== 'maxTokens',
        promptTokensRead: chat.sequence.tokenMeter.usedInputTokens - readBefore,
      };
    } finally {
      free.push({ chat, thread });
    }
  };
}
