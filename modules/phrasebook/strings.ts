import { defineStrings } from '@/lib/i18n';

export const { useT } = defineStrings('phrasebook', {
  title: 'Phrasebook',
  empty: 'Bookmark a translation to keep it here.',
  search: 'Search your phrases',
  noMatch: 'No phrase matches "{{query}}".',
  detail: 'Saved phrase',
  note: 'Note',
  notePlaceholder: 'When to use it, how to say it…',
  noteCount: '{{length}} / {{limit}}',
  noteTooLong: 'A note holds {{limit}} characters. Only those are saved.',
});
