export { ConversationsScreen as default } from '@/lib/assistant/ConversationsScreen';
