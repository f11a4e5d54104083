export { PhrasebookScreen } from './ui/PhrasebookScreen';
