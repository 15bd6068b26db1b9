import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

const listeners = new Set<() => void>();

/** Closes every open sheet and dialog, which would cover the screen that is about to open. */
export function closeOverlays(): void {
  listeners.forEach((listener) => listener());
}

/** While the overlay is visible, calls onClose for closeOverlays and for an incoming link. */
export function useOverlayClosing(isVisible: boolean, onClose: () => void): void {
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => {
    if (!isVisible) return;
    const listener = () => closeOverlay();
    listeners.add(listener);
    const linkSubscription = Linking.addEventListener('url', listener);
    return () => {
      listeners.delete(listener);
      linkSubscription.remove();
    };
  }, [isVisible]);
}
