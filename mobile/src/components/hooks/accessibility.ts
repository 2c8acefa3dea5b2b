import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlatformAdapters } from '../../platform';

const RESULT_ANNOUNCEMENT_DELAY_MS = 800;

export function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => getPlatformAdapters().screenReader.subscribeToScreenReader(setIsEnabled), []);
  return isEnabled;
}

/** Announces `text` to a screen reader whenever it appears or changes. */
export function useAnnouncement(text: string | undefined, delayMs = 0): void {
  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(() => getPlatformAdapters().screenReader.announceText(text), delayMs);
    return () => clearTimeout(timer);
  }, [text, delayMs]);
}

/** Announces the number of results once typing pauses. Pass undefined while nothing is filtered. */
export function useResultAnnouncement(count: number | undefined): void {
  const { t } = useTranslation();
  const text = count === undefined ? undefined : t('common.resultCount', { count });
  useAnnouncement(text, RESULT_ANNOUNCEMENT_DELAY_MS);
}
