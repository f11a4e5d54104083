import { useLocalSearchParams } from 'expo-router';
import { ChatScreen } from '@/modules/tutor';

export default function ChatRoute() {
  return <ChatScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
