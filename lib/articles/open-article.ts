import { router } from 'expo-router';

export function openArticle(id: string): void {
  router.navigate({ pathname: '/articles/[id]', params: { id } });
}
