export { PhraseCard } from './ui/PhraseCard';
export { PhraseDetail } from './ui/PhraseDetail';
export { PreparingNotice, problemMessage, ProblemNotice } from './ui/ProblemNotice';
export { BookmarkButton, offerBookmarkBack, ResultActions } from './ui/ResultActions';
export { BasicNotice, ResultCard } from './ui/ResultCard';
