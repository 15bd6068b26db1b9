export { ToolsScreen as default } from '@/lib/screens/ToolsScreen';
