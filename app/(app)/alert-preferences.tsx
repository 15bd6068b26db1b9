export { AlertPreferencesScreen as default } from '@/lib/alerts/AlertPreferencesScreen';
