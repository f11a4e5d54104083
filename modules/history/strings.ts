import { defineStrings } from '@/lib/i18n';

export const { t, useT } = defineStrings('history', {
  title: 'History',
  recent: 'Recent translations',
  seeAll: 'See all',
  empty: 'Your translations will appear here.',
  noEarlier: 'Earlier translations will appear here.',
  clearAll: 'Clear all',
  clearTitle: 'Clear your history?',
  clearBody: 'Every past translation is deleted from this device. Your phrasebook is kept.',
  deleteItem: 'Delete from history',
  deleted: 'Deleted from history',
  text: 'Typed',
  voice: 'Spoken',
  photo: 'Photo',
  keyboard: 'Keyboard',
});
