import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

export const mayListen = async (): Promise<boolean> =>
  (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted;
