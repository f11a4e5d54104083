import type { GbnfJsonSchema } from 'node-llama-cpp';

export interface LlamaOptions {
  /** A GGUF file. */
  file: string;
  /** Tokens of prompt and reply together, in each slot. */
  contextSize: number;
  /** Replies written at once. Each slot keeps what it last read, and skips that next time. */
  slots: number;
}

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  text: string;
}

export interface ChatRequest {
  messages: ChatMessage[];
  maxTokens: number;
  /** 0, the default, always takes the likeliest token. */
  temperature?: number;
  jsonSchema?: GbnfJsonSchema;
  /** Requests of one thread return to the same slot while it is free. */
  thread?: string;
}

export interface ChatReply {
  text: string;
  /** False if the reply was cut at `maxTokens`. */
  finished: boolean;
  /** Tokens of the prompt that the slot had to read. */
  promptTokensRead: number;
}
