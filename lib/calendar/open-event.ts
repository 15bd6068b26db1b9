import { router } from 'expo-router';

export function openEvent(id: string): void {
  router.push({ pathname: '/events/[id]', params: { id } });
}
