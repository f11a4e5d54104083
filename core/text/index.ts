export { cleanText, weightOf } from './clean';
export { hasWords, wordsOnly } from './literals';
export { splitSentences } from './sentences';
export { TranslationRejected } from './plausibility';
export { translateText } from './translate-text';
