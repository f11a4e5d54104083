export { deleteAllChats } from './logic/conversation';
export { ChatScreen } from './ui/ChatScreen';
export { TutorTab } from './ui/TutorTab';
