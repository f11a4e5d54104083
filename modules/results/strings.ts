import { defineStrings } from '@/lib/i18n';

export const { t, useT } = defineStrings('results', {
  copy: 'Copy',
  share: 'Share',
  bookmark: 'Save to phrasebook',
  unbookmark: 'Remove from phrasebook',
  removed: 'Removed from your phrasebook',
  basic: 'Basic translation – may be inaccurate',
  offline: 'Offline',
  unclear: 'Language unclear – choose one',
  failed: 'This could not be translated.',
  download: 'Download {{language}} for offline use',
  noConnection: 'You are offline.',
  needsConnection: '{{language}} needs a connection.',
  oneWayPack: 'The {{language}} pack works only the other way. This direction needs a connection.',
  preparing: 'The server is downloading this language. It happens only once.',
});
