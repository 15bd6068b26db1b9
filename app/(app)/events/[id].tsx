export { EventScreen as default } from '@/lib/screens/EventScreen';
