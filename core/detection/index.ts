export { cluesIn } from './clues';
export { likeliest } from './likeliest';
export { detectLanguage } from './offline';
export { sampleOf, type Sample } from './scripts';
