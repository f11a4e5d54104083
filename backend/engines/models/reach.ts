import { createHash } from 'node:crypto';
import path from 'node:path';
import * as z from 'zod';
import { readNote, writeNote } from './files';
import { HubRefusal, type Hub } from './hub';
import type { ModelSpec } from './types';
import { within } from './within';

export const DAY_MS = 24 * 60 * 60_000;
export const RETRY_MS = 5 * 60_000;

const answerSchema = z.object({
  version: z.literal(1),
  until: z.number(),
  obstacle: z.string().optional(),
});
type Answer = z.infer<typeof answerSchema>;

export const describe = (error: unknown): string =>
  error instanceof Error ? (error.cause instanceof Error ? error.cause : error).message : 'unknown';

/** Which families the hub serves: one question for each, and a refusal is kept on disk for a day. */
export class Reach {
  private readonly answers = new Map<string, Answer>();
  private readonly questions = new Map<string, Promise<Answer>>();
  private hubIsSlow = false;

  constructor(
    private readonly hub: Hub,
    private readonly modelDir: string,
    private readonly waitMs: number,
  ) {}

  /** Why the model cannot be downloaded, or undefined if it can. */
  async obstacle(model: ModelSpec, { patient = false } = {}): Promise<string | undefined> {
    const known = this.answers.get(model.family);
    if (known && known.until > Date.now()) return known.obstacle;
    const question = this.questions.get(model.family) ?? this.ask(model);
    if (patient) return (await question).obstacle;
    if (known) return known.obstacle;
    // One slow answer stands for the whole hub, so a request never waits once for each family.
    const answer = await within(this.hubIsSlow ? 0 : this.waitMs, question);
    if (answer) return answer.obstacle;
    this.hubIsSlow = true;
    return 'the hub is slow to answer';
  }

  private ask(model: ModelSpec): Promise<Answer> {
    const question = this.recallOrProbe(model).then((answer) => {
      this.answers.set(model.family, answer);
      this.questions.delete(model.family);
      return answer;
    });
    this.questions.set(model.family, question);
    return question;
  }

  private async recallOrProbe(model: ModelSpec): Promise<Answer> {
    const key = createHash('sha256').update(`${this.hub.endpoint} ${model.family}`).digest('hex');
    const noteFile = path.join(this.modelDir, '.refusals', `${key.slice(0, 16)}.json`);
    const remembered = await readNote(noteFile, answerSchema);
    if (remembered && remembered.until > Date.now()) return remembered;
    try {
      await this.hub.probe(model);
      this.hubIsSlow = false;
      return { version: 1, until: Date.now() + DAY_MS };
    } catch (error) {
      const refused = error instanceof HubRefusal;
      const until = Date.now() + (refused ? DAY_MS : RETRY_MS);
      const answer = { version: 1, until, obstacle: describe(error) } as const;
      if (refused) await writeNote(noteFile, answer);
      return answer;
    }
  }
}
