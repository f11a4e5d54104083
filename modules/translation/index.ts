export { detectLanguage } from './logic/backend-engine';
export { textFromEngine } from './logic/engines';
export { Operation, type Outcome } from './logic/operation';
export { toProblem, type Problem } from './logic/problem';
export type { BlocksResult, PairChoice, TextResult, Translated } from './logic/types';
