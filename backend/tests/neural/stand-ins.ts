import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import type { NeuralModel } from '@/backend/engines/neural';

const scratch = mkdtempSync(path.join(tmpdir(), 'neural-test-'));
after(() => rmSync(scratch, { recursive: true, force: true }));

/** A copy that a test may build in, or damage. */
export function copyStandIn(name: 'opus-mt-en-es' | 'opus-mt-es-en' | 'm2m100'): NeuralModel {
  const dir = mkdtempSync(path.join(scratch, name));
  cpSync(path.join(import.meta.dirname, 'fixtures', name), dir, { recursive: true });
  return { dir, architecture: name === 'm2m100' ? 'm2m100' : 'marian' };
}

export const kindOfGraphs = (files: Record<string, string>) =>
  JSON.parse(readFileSync(files['model.json'], 'utf8')).graphs;

/** Some of what the stand-ins learned, in several lengths. */
export const SENTENCES: Record<string, string>[] = [
  { en: 'Where is the station?', es: '¿Dónde está la estación?', sw: 'Stesheni iko wapi?' },
  { en: 'Soup', es: 'Sopa', sw: 'Supu' },
  {
    en: 'Sorry, the library is very far from here.',
    es: 'Lo siento, la biblioteca está muy lejos de aquí.',
    sw: 'Samahani, maktaba iko mbali sana na hapa.',
  },
  { en: 'The hotel is closed.', es: 'El hotel está cerrado.', sw: 'Hoteli imefungwa.' },
  {
    en: 'Here are the kitchen and the bank.',
    es: 'Aquí están la cocina y el banco.',
    sw: 'Hapa kuna jiko na benki.',
  },
  {
    en: 'The museum opens at 11.',
    es: 'El museo abre a las 11.',
    sw: 'Makumbusho inafunguliwa saa 11.',
  },
  { en: 'The school is closed.', es: 'La escuela está cerrada.', sw: 'Shule imefungwa.' },
];
