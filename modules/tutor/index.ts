export { deleteAllChats } from './logic/conversation';
