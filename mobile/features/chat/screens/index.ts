export { shareInChat } from '../components/sheets/ShareSheet';
export { messagePerson } from '../components/start-chat';
export { ChatDetailsScreen } from './ChatDetailsScreen';
export { ChatScreen } from './ChatScreen';
export { ChatsScreen } from './ChatsScreen';
export { TeamChatsScreen } from './TeamChatsScreen';
