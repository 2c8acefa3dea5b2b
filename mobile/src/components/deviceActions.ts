// Hand-overs to other apps. Each shows a message when the device has no app for it.
import i18next from 'i18next';

import { getPlatformAdapters } from '../platform';
import type { CalendarEvent } from '../platform/calendar';
import type { Coordinates } from '../platform/location';
import { showErrorToast } from './Toast';

function showNoAppMessage(): void {
  showErrorToast(i18next.t('common.noAppAvailable'));
}

export function openExternalUrl(url: string): void {
  getPlatformAdapters().links.openUrl(url).catch(showNoAppMessage);
}

export function callPhoneNumber(phone: string): void {
  getPlatformAdapters()
    .links.openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`)
    .catch(() => showErrorToast(i18next.t('common.cannotCall', { phone })));
}

export function composeEmail(address: string): void {
  openExternalUrl(`mailto:${encodeURIComponent(address).replace('%40', '@')}`);
}

export function openMapsApp(destination: Coordinates & { name: string }): void {
  getPlatformAdapters().links.openMapsApp(destination).catch(showNoAppMessage);
}

export function openAppSettings(): void {
  getPlatformAdapters().links.openAppSettings().catch(showNoAppMessage);
}

/** Shares `title` and the lines that are present as one message. */
export function shareText(title: string, ...lines: (string | null | undefined)[]): void {
  const message = [title, ...lines].filter(Boolean).join('\n');
  getPlatformAdapters().links.shareText({ title, message }).catch(showNoAppMessage);
}

export function addCalendarEvent(event: CalendarEvent): void {
  getPlatformAdapters().calendar.addCalendarEvent(event).catch(showNoAppMessage);
}
