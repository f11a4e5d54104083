import { EventSourceParserStream } from 'eventsource-parser/stream';
import * as z from 'zod';
import type { Config } from '@/backend/config';
import { busy } from '@/backend/engines/failures';
import type { Job } from '@/backend/engines/job';
import type { ChatReply, ChatRequest } from '@/backend/engines/llama';
import { Failure } from '@/backend/failure';

export type Chat = (
  request: ChatRequest,
  job: Job,
  onText?: (text: string) => void,
) => Promise<Pick<ChatReply, 'text' | 'finished'>>;

const REPLY_MS = 120_000;

const chunkSchema = z.object({
  choices: z.array(
    z.object({
      delta: z.object({ content: z.string().nullish() }).optional(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

/** The chat completions call that llama.cpp's server and vLLM both offer. */
export function createChatServer(url: string, config: Config): Chat {
  const { TUTOR_SERVER_KEY: key, TUTOR_SERVER_MODEL: model } = config;
  const failed = (why: string) => new Failure('model_unavailable', `The tutor's server ${why}.`);

  const complete: Chat = async (
    { messages, maxTokens, temperature = 0, jsonSchema },
    job,
    onText,
  ) => {
    const response = await fetch(`${url}/v1/chat/completions`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(key && { Authorization: `Bearer ${key}` }),
      },
      body: JSON.stringify({
        model,
        messages: messages.map(({ role, text }) => ({ role, content: text })),
        max_tokens: maxTokens,
        temperature,
        stream: true,
        chat_template_kwargs: { enable_thinking: false },
        response_format: jsonSchema && {
          type: 'json_schema',
          json_schema: { name: 'answer', schema: jsonSchema },
        },
      }),
      signal: AbortSignal.any([job.signal, AbortSignal.timeout(REPLY_MS)]),
    });
    if (response.status === 429) throw busy();
    if (!response.ok || !response.body) throw failed(`answered ${response.status}`);

    const events = response.body
      .pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream());
    let text = '';
    for await (const { data } of events) {
      const [choice] = chunkSchema.parse(JSON.parse(data)).choices;
      const more = choice?.delta?.content ?? '';
      text += more;
      if (more) onText?.(more);
      if (choice?.finish_reason) return { text, finished: choice.finish_reason !== 'length' };
    }
    throw failed('broke off');
  };

  return (request, job, onText) =>
    complete(request, job, onText).catch((error: unknown) => {
      job.signal.throwIfAborted();
      throw error instanceof Failure ? error : failed('does not answer');
    });
}
