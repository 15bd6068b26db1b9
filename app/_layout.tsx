export { CrashScreen as ErrorBoundary } from '@/lib/screens/CrashScreen';
export { RootNavigator as default } from '@/lib/screens/RootNavigator';

// A link that opens the app on another screen still has the tabs behind it.
export const unstable_settings = { anchor: '(app)/(tabs)' };
