import type { EventCategory } from '../api/generated';
import type { Tone } from '../theme';
import type { Artwork } from './CoverImage';
import type { IconName } from './Icon';

export const EVENT_APPEARANCE: Record<
  EventCategory,
  { artwork: Artwork; icon: IconName; tone: Tone }
> = {
  culture: {
    artwork: { icon: 'musical-notes', palette: 'purple' },
    icon: 'color-palette',
    tone: 'tertiary',
  },
  sport: { artwork: { icon: 'bicycle', palette: 'blue' }, icon: 'football', tone: 'info' },
  social: { artwork: { icon: 'people', palette: 'rust' }, icon: 'people', tone: 'warning' },
};
