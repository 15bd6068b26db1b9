export { HomeScreen as default } from '@/lib/screens/HomeScreen';
