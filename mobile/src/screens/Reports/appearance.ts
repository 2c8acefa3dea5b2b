import i18next from 'i18next';

import type { ReportCategory, ReportStatus } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import type { LocalReport } from '../../storage/localReportStore';
import type { Tone } from '../../theme';

export type DisplayStatus = ReportStatus | LocalReport['status'] | 'sending' | 'refused';

export const CATEGORY_ICONS = {
  bench: 'tablet-landscape',
  lighting: 'bulb',
  waste: 'trash',
  road: 'car',
  greenery: 'leaf',
  other: 'help-circle',
} as const satisfies Record<ReportCategory, IconName>;

export const STATUS_APPEARANCES: Record<DisplayStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'pencil', tone: 'neutral' },
  refused: { icon: 'alert-circle', tone: 'error' },
  queued: { icon: 'time', tone: 'warning' },
  sending: { icon: 'cloud-upload', tone: 'info' },
  sent: { icon: 'paper-plane', tone: 'info' },
  accepted: { icon: 'file-tray', tone: 'tertiary' },
  in_progress: { icon: 'construct', tone: 'warning' },
  resolved: { icon: 'flag', tone: 'primary' },
  rejected: { icon: 'close', tone: 'error' },
};

export function getLocalStatus(report: LocalReport, isUploading: boolean): DisplayStatus {
  if (report.status === 'queued') return isUploading ? 'sending' : 'queued';
  return report.serverMessage === null ? 'draft' : 'refused';
}

export function describeLocation(report: {
  address?: string | null;
  street?: string | null;
}): string {
  const { address, street } = report;
  return address || i18next.t(street ? 'reports.nearStreet' : 'reports.pinOnMap', { street });
}
