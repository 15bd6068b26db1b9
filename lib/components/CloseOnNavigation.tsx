import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

/** Render it in an open overlay, which would otherwise cover a screen opened by a push or a link. */
export function CloseOnNavigation({ onClose }: { onClose: () => void }) {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => {
    if (pathname !== initialPathname) closeOverlay();
  }, [pathname, initialPathname]);

  return null;
}
