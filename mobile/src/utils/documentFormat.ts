import i18next from 'i18next';

import type { DocumentRead } from '../api/generated';
import { getLanguage } from '../i18n';
import { joinDetails } from './text';

/** Returns "84 kB" or "3.2 MB", in the decimal units that a phone's storage settings use. */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.max(Math.round(byteCount / 1000), 1);
  if (kilobytes < 1000) return `${kilobytes} kB`;
  return `${(kilobytes / 1000).toLocaleString(getLanguage(), { maximumFractionDigits: 1 })} MB`;
}

/** Returns "12 pages · 3.2 MB". */
export function describeDocument({ pageCount, byteCount }: DocumentRead): string {
  return joinDetails(
    i18next.t('documents.pageCount', { count: pageCount }),
    formatFileSize(byteCount),
  );
}
