export { PhrasebookScreen as default } from '@/modules/phrasebook';
