import type { Row } from './blocks';
import { chooseBlocks, listedRows } from './photo-text';
import type { PhotoState } from './photo-state';
import { evenType, setPlate, type Plate } from './plates';
import type { Slot } from './slots';

/** `asPrinted` needs no translation; `untranslated` has none because the whole photo has none. */
export type Status = 'translated' | 'asPrinted' | 'waiting' | 'failed' | 'leftOut' | 'untranslated';

/** A row, and what has become of it. */
export interface Entry extends Row {
  status: Status;
  translation?: string;
  plate?: Plate;
}

/** A slot's plate is set again only when its own translation changes. */
const lastPlates = new WeakMap<Slot, { text: string; plate: Plate }>();

const sameWords = (a: string, b: string) => a.trim().toLowerCase() === b.trim().toLowerCase();

export function entriesOf({ photo, rows, slots, translations, stage }: PhotoState): Entry[] {
  const slotOf = new Map(slots.map((slot) => [slot.block.id, slot]));
  const leftOut = new Set(chooseBlocks(rows).leftOut);
  const missing = stage
    ? 'waiting'
    : Object.values(translations).some(Boolean)
      ? 'failed'
      : 'untranslated';

  function plateFor(id: string, text: string) {
    const slot = slotOf.get(id);
    if (!slot || !photo) return undefined;
    const last = lastPlates.get(slot);
    const plate = last?.text === text ? last.plate : setPlate(slot, text, photo);
    lastPlates.set(slot, { text, plate });
    return plate;
  }

  const entries = listedRows(rows).map((row): Entry => {
    const { block } = row;
    const translated = translations[block.id];
    if (block.kind !== 'words') return { ...row, status: 'asPrinted' };
    if (!translated) return { ...row, status: leftOut.has(block) ? 'leftOut' : missing };
    const printed = slotOf.get(block.id)?.block.text ?? block.text;
    if ((translated.unchanged && printed === block.text) || sameWords(translated.text, printed)) {
      return { ...row, status: 'asPrinted', translation: block.text };
    }
    return {
      ...row,
      status: 'translated',
      translation: translated.text,
      plate: plateFor(block.id, translated.text),
    };
  });
  // Type that changed with every arrival would flicker.
  if (stage) return entries;
  const evened = evenType(entries.flatMap(({ plate }) => plate ?? []));
  return entries.map((entry) => (entry.plate ? { ...entry, plate: evened(entry.plate) } : entry));
}
