export { PremiumScreen as default } from '@/lib/screens/PremiumScreen';
