export { AssistantScreen as default } from '@/lib/assistant/AssistantScreen';
