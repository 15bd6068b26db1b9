export { TabNavigator as default } from '@/lib/screens/TabNavigator';
