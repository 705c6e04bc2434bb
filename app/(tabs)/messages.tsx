export { ChatListScreen as default } from '@/components/chat/chat-list-screen';
