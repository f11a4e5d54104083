export { VoiceScreen as default } from '@/modules/voice';
