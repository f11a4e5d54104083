import { defineStrings } from '@/lib/i18n';

export const { t, useT } = defineStrings('languages', {
  auto: 'Detect language',
  autoShort: 'Detect',
  from: 'Translate from',
  to: 'Translate to',
  chosen: '{{side}}: {{language}}',
  swap: 'Swap languages',
  search: 'Search languages',
  noMatch: 'No language here matches "{{query}}".',
  notOffered: '{{language}} is not available here on this server.',
});
