import { useEffect, useEffectEvent } from 'react';

import { useDataLayer } from './DataProvider';
import type { LiveUpdate } from './live-updates';

type LiveUpdateOfType<Type extends LiveUpdate['type']> = Extract<LiveUpdate, { type: Type }>;

/** Calls handler with each update of this type while the component is mounted. */
export function useLiveUpdates<Type extends LiveUpdate['type']>(
  type: Type,
  handler: (update: LiveUpdateOfType<Type>) => void,
): void {
  const { liveUpdates } = useDataLayer();
  const handleUpdate = useEffectEvent((update: LiveUpdate) => {
    if (update.type === type) handler(update as LiveUpdateOfType<Type>);
  });

  useEffect(() => liveUpdates.subscribe((update) => handleUpdate(update)), [liveUpdates]);
}

/** Calls handler when the stream returns after a failure, time offline or time in the background. */
export function useLiveReconnect(handler: () => void): void {
  const { liveUpdates } = useDataLayer();
  const handleReconnect = useEffectEvent(handler);

  useEffect(() => liveUpdates.subscribeToReconnect(() => handleReconnect()), [liveUpdates]);
}
