import * as z from 'zod';
import { countChars } from './limits';
import { languageTagSchema } from './translation';

export const TUTOR_CONTEXT_MESSAGES = 30;
export const MAX_TURN_CHARS = 1_000;
export const MAX_TOPIC_CHARS = 80;

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const maxReplyWords = (level: Level): number => (level === 'beginner' ? 80 : 150);

const sessionFields = {
  lang: languageTagSchema,
  level: z.enum(LEVELS),
  topic: z
    .string()
    .refine(
      (topic) => countChars(topic) <= MAX_TOPIC_CHARS,
      `At most ${MAX_TOPIC_CHARS} characters`,
    )
    .nullable(),
};

const turnSchema = z.object({
  role: z.enum(['user', 'tutor']),
  text: z.string(),
  /** A spoken turn is not corrected for the recogniser's spelling and punctuation. */
  spoken: z.boolean().optional(),
});
export type Turn = z.infer<typeof turnSchema>;

export const tutorRequestSchema = z.object({
  ...sessionFields,
  topic: sessionFields.topic.default(null),
  /** With none, the tutor opens the conversation. */
  messages: z
    .array(turnSchema)
    .transform((turns) => turns.slice(-TUTOR_CONTEXT_MESSAGES))
    .refine(
      (turns) => turns.slice(-1).every(({ role, text }) => role === 'user' && text.trim() !== ''),
      "The last message must be the learner's, and not empty",
    ),
  nativeLang: languageTagSchema.default('en'),
});
export type TutorRequest = z.infer<typeof tutorRequestSchema>;

export const prepareTutorSchema = z.object({ lang: languageTagSchema });

const correctionSchema = z.object({ original: z.string(), fix: z.string(), note: z.string() });
export type Correction = z.infer<typeof correctionSchema>;

const reviewSchema = z.object({
  corrections: z.array(correctionSchema),
  /** The learner's turn with every fix made; absent if it needed none. */
  correctedText: z.string().optional(),
});
export type Review = z.infer<typeof reviewSchema>;

export const tutorReplySchema = reviewSchema.extend({
  /** Empty where the backend has no chat model. */
  reply: z.string(),
  /** No engine looked for mistakes, so the lack of corrections means nothing. */
  unchecked: z.literal(true).optional(),
});
export type TutorReply = z.infer<typeof tutorReplySchema>;

/** The corrections so far, or more of the reply. */
export const tutorPartSchema = z.object({
  review: reviewSchema.optional(),
  more: z.string().optional(),
});
export type TutorPart = z.infer<typeof tutorPartSchema>;

export const tutorSessionSchema = z.object({
  ...sessionFields,
  id: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Typed and not yet answered. */
  draft: z.string(),
  /** The start of the latest message, for the list of chats. */
  preview: z.string(),
});
export type TutorSession = z.infer<typeof tutorSessionSchema>;

export const tutorMessageSchema = tutorReplySchema.omit({ reply: true }).extend({
  id: z.string(),
  sessionId: z.string(),
  role: turnSchema.shape.role,
  text: z.string(),
  spoken: z.boolean(),
  pronunciationScore: z.number().min(0).max(100).nullable(),
  unclearWords: z.array(z.string()),
  createdAt: z.iso.datetime(),
});
export type TutorMessage = z.infer<typeof tutorMessageSchema>;
