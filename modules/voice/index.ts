export { VoiceScreen } from './ui/VoiceScreen';
