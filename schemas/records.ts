import * as z from 'zod';
import { countChars, MAX_NOTE_CHARS } from './limits';

export const settingsSchema = z.object({
  nativeLang: z.string(),
  sourceLang: z.string(),
  targetLang: z.string(),
  autoSpeak: z.boolean(),
  speechRate: z.number().min(0.5).max(1.5),
  onboarded: z.boolean(),
  userId: z.string().nullable(),
  /** The chosen voice's identifier, by language. */
  voices: z.record(z.string(), z.string()),
  /** Most recent first. */
  recentLangs: z.array(z.string()),
});
export type Settings = z.infer<typeof settingsSchema>;

export const phraseSchema = z.object({
  sourceLang: z.string(),
  targetLang: z.string(),
  sourceText: z.string(),
  translatedText: z.string(),
  basic: z.boolean().optional(),
});
export type Phrase = z.infer<typeof phraseSchema>;

export const historyItemSchema = phraseSchema.extend({
  id: z.string(),
  mode: z.enum(['text', 'voice', 'photo', 'keyboard']),
  detectedLang: z.string().nullable(),
  engine: z.enum(['online', 'offline', 'ai']),
  createdAt: z.iso.datetime(),
  bookmarked: z.boolean(),
});
export type HistoryItem = z.infer<typeof historyItemSchema>;

export const bookmarkSchema = phraseSchema.extend({
  id: z.string(),
  historyId: z.string().nullable(),
  note: z.string().refine((note) => countChars(note) <= MAX_NOTE_CHARS),
  createdAt: z.iso.datetime(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;
