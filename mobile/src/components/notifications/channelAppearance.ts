import type { Topic } from '../../platform/push';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

export const CHANNEL_APPEARANCE: Record<Topic | 'personal', { icon: IconName; tone: Tone }> = {
  news: { icon: 'newspaper', tone: 'primary' },
  events: { icon: 'calendar', tone: 'tertiary' },
  notices: { icon: 'document-text', tone: 'info' },
  cleaning: { icon: 'car', tone: 'warning' },
  emergencies: { icon: 'warning', tone: 'error' },
  personal: { icon: 'person', tone: 'primary' },
};
