export { listen, listenFailureMessage, type Heard, type ListenFailure } from './logic/listen';
export { speak, speakIfAutomatic, stopSpeaking } from './logic/speak';
export { chosenVoice, loadVoices, useVoices, voicesFor } from './logic/voices';
export { SpeakButton } from './ui/SpeakButton';
