export { ProfileScreen as default } from '@/lib/screens/ProfileScreen';
