import { useEffect, useState } from 'react';

import { requestUserPosition } from '../../components/hooks/useOrigin';
import type { LocationFailure } from '../../components/map/LocationFailureBanner';
import type { Position } from '../../utils/distance';

const FAILURE_DURATION_MS = 15_000;

type UserLocator = { locateUser: () => void; isLocating: boolean; failure?: LocationFailure };

/** The state of a "My location" control. */
export function useUserLocator(onFound?: (position: Position) => void): UserLocator {
  const [status, setStatus] = useState<'idle' | 'locating' | LocationFailure>('idle');
  const failure = status === 'idle' || status === 'locating' ? undefined : status;

  useEffect(() => {
    if (!failure) return;
    const timer = setTimeout(() => setStatus('idle'), FAILURE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [failure]);

  async function locateUser(): Promise<void> {
    if (status === 'locating') return;
    setStatus('locating');
    const result = await requestUserPosition();
    setStatus(result.status === 'found' ? 'idle' : result.status);
    if (result.status === 'found') onFound?.(result.coordinates);
  }

  return { locateUser, isLocating: status === 'locating', failure };
}
