import type { User } from './stored-user';

export function getUserInitial({ displayName, email }: User): string {
  // Destructuring splits by code point, so a name that starts with an emoji stays whole.
  const [initial = ''] = displayName || email;
  return initial.toUpperCase();
}
