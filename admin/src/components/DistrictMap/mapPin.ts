import type { IconType } from 'react-icons';

import type { Tone } from '../../theme/tokens';

export type Position = { lat: number; lng: number };

export type MapPin = Position & {
  id: string;
  label: string;
  icon?: IconType;
  tone?: Tone;
};
