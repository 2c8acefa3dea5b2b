import type { PlaceType, WasteType } from '../../api/generated';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';

type Appearance = { icon: IconName; tone: Tone };

export const PLACE_APPEARANCES: Record<PlaceType, Appearance> = {
  collection_point: { icon: 'trash', tone: 'primary' },
  playground: { icon: 'happy', tone: 'warning' },
  sport: { icon: 'football', tone: 'error' },
  barrier_free: { icon: 'accessibility', tone: 'info' },
  large_container: { icon: 'cube', tone: 'warning' },
  waste_yard: { icon: 'construct', tone: 'primary' },
  interesting: { icon: 'star', tone: 'tertiary' },
};

/** The tones follow the colours of Czech bins. */
export const WASTE_APPEARANCES: Record<WasteType, Appearance> = {
  plastic: { icon: 'water', tone: 'warning' },
  paper: { icon: 'newspaper', tone: 'info' },
  glass_coloured: { icon: 'wine', tone: 'primary' },
  glass_clear: { icon: 'wine-outline', tone: 'neutral' },
  electro: { icon: 'flash', tone: 'error' },
};

export const PLACE_TYPES = Object.keys(PLACE_APPEARANCES) as PlaceType[];
export const WASTE_TYPES = Object.keys(WASTE_APPEARANCES) as WasteType[];
