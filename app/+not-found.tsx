export { NotFoundScreen as default } from '@/lib/screens/NotFoundScreen';
