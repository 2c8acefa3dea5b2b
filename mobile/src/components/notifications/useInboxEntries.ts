import { useMemo } from 'react';

import { type InboxEntry, useInboxStore } from '../../storage/inboxStore';
import { isEmergency, isExpired } from '../../utils/pushMessages';
import { useNow } from '../hooks/useNow';

/** An emergency leaves the inbox when it expires: an old warning would mislead. */
export function useInboxEntries(): InboxEntry[] {
  const entries = useInboxStore((inbox) => inbox.entries);
  const now = useNow();
  return useMemo(
    () => entries.filter((entry) => !(isEmergency(entry) && isExpired(entry, now))),
    [entries, now],
  );
}
