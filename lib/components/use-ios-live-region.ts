import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { announceOnIos } from './live-region';

const DEBOUNCE_MS = 700;

/**
 * The iOS counterpart of an `aria-live` element that is always on its screen. VoiceOver reads
 * `message` once it stops changing, but not its initial value, nor on a screen that is covered.
 */
export function useIosLiveRegion(message: string | undefined): void {
  const navigation = useNavigation();
  const settledMessage = useRef(message);

  useEffect(() => {
    if (message === settledMessage.current) return;
    const timer = setTimeout(() => {
      settledMessage.current = message;
      if (message && navigation.isFocused()) announceOnIos(message);
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message, navigation]);
}
