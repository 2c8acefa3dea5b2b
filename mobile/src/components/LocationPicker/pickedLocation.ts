import type { Position } from '../../utils/distance';

/** A position from GPS or a map pin, or a typed address, which can be empty while it is typed. */
export type PickedLocation = {
  source: 'gps' | 'pin' | 'address';
  position: Position | null;
  address: string | null;
};
