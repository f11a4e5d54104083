import { defineStrings } from '@/lib/i18n';

export const { useT } = defineStrings('ads', {
  label: 'Advertisement',
  body: 'Ads keep your daily translations free.',
  continue: 'Continue',
});
