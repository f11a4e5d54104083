import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillT5Gaps } from '@/core/decoder/t5-spelling';
import { GAP } from '@/core/decoder/vocabulary';

const TEXTS = {
  de: ['Öffnungszeiten', 'Öl aus Österreich', 'Ältere Ärzte ändern Äpfel'],
  fr: [
    'À la gare',
    'Ça va ? Êtes-vous prêt ?',
    'Œufs, bœuf et maïs',
    'Noël en canoë',
    'un œil naïf',
  ],
  ro: ['Ţara şi oraşul', 'Şi apoi Şcoala'],
};

test('letters that T5 cannot write are filled in from their neighbours', () => {
  for (const [language, texts] of Object.entries(TEXTS)) {
    for (const text of texts)
      assert.equal(fillT5Gaps(text.replace(/[ÄÖÀÇÊŒœëïŢŞ]/g, GAP), language), text);
  }
});

test('a gap that stands apart is left for the symbol that the source had there', () => {
  const text = `Le mot ${GAP} coûte ${GAP}300`;
  for (const language of Object.keys(TEXTS)) assert.equal(fillT5Gaps(text, language), text);
});
