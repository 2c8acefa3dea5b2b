import { useEffect, useState } from 'react';

/** Returns the element that had the focus at mount, and refocuses it if unmounting drops the focus. */
export function useFocusOrigin(): HTMLElement | null {
  const [origin] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    return () => {
      if (document.activeElement === document.body) origin?.focus({ preventScroll: true });
    };
  }, [origin]);

  return origin;
}
