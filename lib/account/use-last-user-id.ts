import { useState } from 'react';

import { useSession } from './use-session';

/**
 * The id of the current user, or of the last one while nobody is signed in. As a component's key,
 * it keeps a draft until its author signs in again, and discards it when another account does.
 */
export function useLastUserId(): string | undefined {
  const userId = useSession().user?.id;
  const [lastUserId, setLastUserId] = useState(userId);
  if (userId && userId !== lastUserId) setLastUserId(userId);
  return lastUserId;
}
